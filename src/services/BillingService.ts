export type BillingResult = 'success' | 'cancelled' | 'error';

/** The store's side of the one non-consumable product, "remove ads". */
export interface BillingService {
  purchaseRemoveAds(): Promise<BillingResult>;
  /** Refreshes the purchases from the store. `isOwned` then tells whether any was found. */
  restore(): Promise<BillingResult>;
  isOwned(): Promise<boolean>;
}
