import { useSession } from '@/session/session-context';

export function useIsVisitor(): boolean {
  return useSession().account === null;
}

export function useIsSignedIn(): boolean {
  return useSession().account !== null;
}

export function useIsStudent(): boolean {
  return useSession().account?.role === 'student';
}

export function useIsStaff(): boolean {
  return useSession().account?.role === 'staff';
}
