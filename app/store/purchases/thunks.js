import { postReceipt } from '../../services/api/purchases';
import { AppError } from '../../services/AppError';
import { profileReceived, selectIsPremium } from '../session/slice';

/** Resolves to false if the user closes the store's payment sheet. */
export function purchaseOffer(offerId) {
  return async (dispatch, getState, { adapters, api }) => {
    const purchase = await adapters.billing.purchase(offerId);
    if (!purchase) return false;
    dispatch(profileReceived(await postReceipt(api, purchase.receipt)));
    return true;
  };
}

/** Resolves to true, or rejects if the store account has no active purchase. */
export function restorePurchase() {
  return async (dispatch, getState, { adapters, api }) => {
    const purchase = await adapters.billing.restore();
    if (purchase) dispatch(profileReceived(await postReceipt(api, purchase.receipt)));
    if (!purchase || !selectIsPremium(getState())) {
      throw new AppError('no_purchase', 'billing.restore returned no active purchase');
    }
    return true;
  };
}
