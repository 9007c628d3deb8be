import type { BillingResult, BillingService } from '../../services/BillingService';
import type { AppThunk } from '../createStore';
import { adsRemoved } from '../slices/settings';

export type PurchaseOutcome = BillingResult | 'nothingToRestore';

/** Removes ads if `request` succeeds. No outcome brings them back. */
function removeAdsOnSuccess(
  request: () => Promise<PurchaseOutcome>,
): AppThunk<Promise<PurchaseOutcome>> {
  return async dispatch => {
    const outcome = await request().catch((): PurchaseOutcome => 'error');
    if (outcome === 'success') {
      dispatch(adsRemoved());
    }
    return outcome;
  };
}

export function purchaseAdRemoval(billing: BillingService): AppThunk<Promise<PurchaseOutcome>> {
  return removeAdsOnSuccess(() => billing.purchaseRemoveAds());
}

export function restorePurchase(billing: BillingService): AppThunk<Promise<PurchaseOutcome>> {
  return removeAdsOnSuccess(async () => {
    const result = await billing.restore();
    return result === 'success' && !(await billing.isOwned()) ? 'nothingToRestore' : result;
  });
}
