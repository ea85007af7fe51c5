import { createContext, use } from 'react';

import type { Role } from '../generated';
import type { Account } from './auth.store';

/** Provided above the signed-in screens, so that they never see a null account. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext.');
  }
  return account;
}

/** Returns whether the signed-in user has at least one of `roles`. */
export function useHasRole(...roles: Role[]): boolean {
  return useAccount().user.roles.some((role) => roles.includes(role));
}
