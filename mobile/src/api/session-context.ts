import { getAccessDenial, type Session, type UserAccess } from '@wirehand/core';
import { createContext, useContext } from 'react';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession() requires a SessionContext provider');
  return session;
}

export function useHasAccess(access: UserAccess): boolean {
  return getAccessDenial(access, useSession()) === null;
}
