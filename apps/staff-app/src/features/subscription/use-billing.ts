import { getErrorBody, useAccount, type QueryState } from '@chalkline/api-client';
import { submitReceipt } from '@chalkline/api-client/subscription';
import { useToast } from '@chalkline/ui';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters, type BillingStatus } from '../../adapters';

type StoreAction = 'purchase' | 'restore';

const NO_RECEIPT_MESSAGES = {
  purchase: 'Purchase cancelled',
  restore: 'No earlier purchase found',
};

interface BillingState {
  statusQuery: QueryState<BillingStatus>;
  runningAction: StoreAction | undefined;
  runStoreAction(action: StoreAction): void;
}

export function useBilling(): BillingState {
  const { billing } = useAdapters();
  const { school } = useAccount();
  const showToast = useToast();
  const statusQuery = useQuery({ queryKey: ['billingStatus'], queryFn: () => billing.getStatus() });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: StoreAction) => {
      const receipt = await billing[action](school.id);
      if (receipt) {
        await submitReceipt(receipt);
      }
      showToast(receipt ? 'Your school now has Plus' : NO_RECEIPT_MESSAGES[action]);
    },
    onError: (error) => showToast(getErrorBody(error).message),
  });
  return { statusQuery, runningAction: isPending ? variables : undefined, runStoreAction: mutate };
}
