import { useQuery } from '@tanstack/react-query';
import { getCheckboxStatesOptions } from '@/queries/checklists/checklists';
import { getRecoveryDelayMs } from '@/queries/core/background-fetching';
import { getNotesOptions } from '@/queries/notes/notes';
import { useSession } from '@/session/session-context';

/** Saves the student's notes and checklists. */
export function useNotePrefetch(): void {
  const session = useSession();
  const prefetchOptions = { refetchInterval: getRecoveryDelayMs, notifyOnChangeProps: [] };
  useQuery({ ...getNotesOptions(session), ...prefetchOptions });
  useQuery({ ...getCheckboxStatesOptions(session), ...prefetchOptions });
}
