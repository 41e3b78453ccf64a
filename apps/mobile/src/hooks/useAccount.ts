import { createContext, use } from 'react';
import type { Account } from '@/lib/account';

export const AccountContext = createContext<Account | null>(null);

/** For screens behind sign-in. */
export function useAccount(): Account {
  return use(AccountContext)!;
}
