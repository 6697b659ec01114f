import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { CurrentPlanNotice } from './CurrentPlanNotice';
import { OfferList } from './OfferList';
import { PremiumHero } from './PremiumHero';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetOffersQuery } from '../../store/purchases/queries';
import { purchaseOffer, restorePurchase } from '../../store/purchases/thunks';

const PAYMENT_TERMS = {
  monthly: 'a month, until you cancel',
  yearly: 'a year, until you cancel',
  lifetime: 'once',
};

export function PurchaseFlow({ onPurchased }) {
  const dispatch = useDispatch();
  const { data: offers = [], isFetching, refetch } = useGetOffersQuery();
  const [offerId, setOfferId] = useState('yearly');
  const offer = offers.find(({ id }) => id === offerId) ?? offers[0];

  const { runAction, isRunning, error } = useAsyncAction(async (thunk) => {
    const isCompleted = await dispatch(thunk);
    if (!isCompleted) return;
    showToast('Premium is on. Thank you.');
    onPurchased();
  });

  const footer = (
    <>
      <ErrorNotice error={error} />
      {offer && !error && (
        <Text
          variant="caption"
          textAlign="center"
        >{`You pay ${offer.formattedPrice} ${PAYMENT_TERMS[offer.id]}.`}</Text>
      )}
      <Button
        label="Continue"
        disabled={!offer}
        isBusy={isRunning}
        onPress={() => runAction(purchaseOffer(offer.id))}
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
      <CurrentPlanNotice />
      {offer && <OfferList offers={offers} value={offer.id} onChange={setOfferId} />}
      {!offer && isFetching && <Skeleton />}
      {!offer && !isFetching && (
        <Notice
          tone="danger"
          text="We could not get the prices from the store."
          actionLabel="Retry"
          onPress={refetch}
        />
      )}
    </Screen>
  );
}
