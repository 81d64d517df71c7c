import {createContext, useContext} from 'react';
import type {Session} from './createSession';
import type {Account} from './openAccount';

export const SessionContext = createContext<Session | undefined>(undefined);
export const OpenAccountContext = createContext<Account | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}

export function useAccount(): Account {
  const account = useContext(OpenAccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in account');
  }
  return account;
}
