import { useQuery } from '@tanstack/react-query';
import { getReceivedAnnouncementsOptions } from '@/queries/announcements/announcements';
import { getRecoveryDelayMs } from '@/queries/core/background-fetching';
import { getQuestionsOptions } from '@/queries/questions/questions';
import { useSession } from '@/session/session-context';

const BACKGROUND_OPTIONS = { refetchInterval: getRecoveryDelayMs, notifyOnChangeProps: [] };

/** Saves the user's announcements and questions, so that they open offline. */
export function useMessagePrefetch(): void {
  const session = useSession();
  useQuery({ ...getReceivedAnnouncementsOptions(session), ...BACKGROUND_OPTIONS });
  useQuery({ ...getQuestionsOptions(session), ...BACKGROUND_OPTIONS });
}
