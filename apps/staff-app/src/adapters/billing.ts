import type { Plan } from '@chalkline/api-client';

export interface BillingStatus {
  plan: Plan;
  /** `purchase` and `restore` may be called only if this is true. */
  isStoreAvailable: boolean;
}

/** The app store's billing. Only the server turns a receipt into a plan. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Resolves to the receipt, or to null if the user cancels. */
  purchase(schoolId: string): Promise<string | null>;
  /** Resolves to the receipt of an earlier purchase, or to null if there is none. */
  restore(): Promise<string | null>;
}
