import { useSession } from '@/session/session-context';
import { PRIVACY_PAGE_PATH } from '@server/features/pages/pages.rules';
import { useOpenUrl } from './use-open-url';

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl } = useSession();
  const openUrl = useOpenUrl();
  return () => openUrl(apiUrl + PRIVACY_PAGE_PATH);
}
