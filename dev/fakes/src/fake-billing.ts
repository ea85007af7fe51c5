import { fetchPlan } from '@chalkline/api-client/subscription';
import type { Billing, BillingStatus } from '@chalkline/staff-app/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fake-billing-receipt';

/** A store in which every purchase succeeds. The development server accepts its receipts. */
export class FakeBilling implements Billing {
  async getStatus(): Promise<BillingStatus> {
    return { plan: await fetchPlan(), isStoreAvailable: true };
  }

  async purchase(schoolId: string): Promise<string> {
    const receipt = `fake-receipt:${schoolId}`;
    await AsyncStorage.setItem(STORAGE_KEY, receipt);
    return receipt;
  }

  restore(): Promise<string | null> {
    return AsyncStorage.getItem(STORAGE_KEY);
  }
}
