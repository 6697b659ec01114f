import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { OfferList } from './OfferList';
import { PremiumHero } from './PremiumHero';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/states/Skeleton';
import { showToast } from '../../components/Toasts';
import { describePlan } from '../../domain/premium';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAutoClose } from '../../hooks/useAutoClose';
import { selectToday } from '../../store/device/slice';
import { useGetOffersQuery } from '../../store/purchases/queries';
import { purchaseOffer, restorePurchase } from '../../store/purchases/thunks';
import { selectIsPremium, selectProfile } from '../../store/session/slice';

export function PurchaseFlow() {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const isPremium = useSelector(selectIsPremium);
  const today = useSelector(selectToday);
  const offersQuery = useGetOffersQuery();
  const offerIds = offersQuery.data?.map(({ id }) => id) ?? [];
  const [preferredOfferId, setPreferredOfferId] = useState('yearly');
  const offerId = offerIds.includes(preferredOfferId) ? preferredOfferId : offerIds[0];
  const [isPurchased, setIsPurchased] = useState(false);
  useAutoClose(isPurchased);

  const { runAction, isRunning, error } = useAsyncAction(async (thunk) => {
    const isCompleted = await dispatch(thunk);
    if (!isCompleted) return;
    showToast('Premium is on. Thank you.');
    setIsPurchased(true);
  });

  if (profile?.premiumTier === 'lifetime') {
    return (
      <Screen>
        <PremiumHero />
        <Notice tone="primary" text="You have Premium for life. There is nothing more to pay." />
      </Screen>
    );
  }

  const canPurchase = offerId !== undefined;
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Continue"
        disabled={!canPurchase}
        isBusy={isRunning}
        onPress={() => runAction(purchaseOffer(offerId))}
      />
      <Button
        variant="text"
        label="Restore purchase"
        disabled={isRunning}
        onPress={() => runAction(restorePurchase())}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <PremiumHero />
      {isPremium && <Notice tone="primary" text={`You have ${describePlan(profile, today)}.`} />}
      {!canPurchase && offersQuery.isFetching && <Skeleton />}
      {!canPurchase && !offersQuery.isFetching && (
        <Notice
          tone="danger"
          text="We could not get the prices from the store."
          actionLabel="Retry"
          onPress={offersQuery.refetch}
        />
      )}
      {canPurchase && (
        <OfferList offers={offersQuery.data} value={offerId} onChange={setPreferredOfferId} />
      )}
    </Screen>
  );
}
