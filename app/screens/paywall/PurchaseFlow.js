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
import { selectToday } from '../../store/device/slice';
import { useGetOffersQuery } from '../../store/purchases/queries';
import { purchaseOffer, restorePurchase } from '../../store/purchases/thunks';
import { selectIsPremium, selectProfile } from '../../store/session/slice';

export function PurchaseFlow({ onClose }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const isPremium = useSelector(selectIsPremium);
  const today = useSelector(selectToday);
  const offersQuery = useGetOffersQuery();
  const [offerId, setOfferId] = useState('yearly');

  const { runAction, isRunning, error } = useAsyncAction(async (thunk) => {
    const isCompleted = await dispatch(thunk);
    if (!isCompleted) return;
    showToast('Premium is on. Thank you.');
    onClose();
  });

  const canPurchase = offersQuery.isSuccess && profile?.premiumTier !== 'lifetime';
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
      <PremiumHero onClose={onClose} />
      {isPremium && <Notice tone="primary" text={`You have ${describePlan(profile, today)}.`} />}
      {offersQuery.isLoading && <Skeleton />}
      {offersQuery.isError && (
        <Notice
          tone="danger"
          text="We could not get the prices from the store."
          actionLabel="Retry"
          onPress={offersQuery.refetch}
        />
      )}
      {canPurchase && <OfferList offers={offersQuery.data} value={offerId} onChange={setOfferId} />}
    </Screen>
  );
}
