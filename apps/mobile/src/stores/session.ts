import type { Remote } from '@growth-journal/remote';
import { create } from 'zustand';
import type { Account } from '@/lib/account';

interface SessionState {
  phase: 'opening' | 'otherTab' | 'signedOut' | 'signedIn';
  address: string;
  remote: Remote | null;
  account: Account | null;
  /** Why the person is back at Sign-in. */
  notice: string | null;
}

export const useSession = create<SessionState>(() => ({
  phase: 'opening',
  address: '',
  remote: null,
  account: null,
  notice: null,
}));
