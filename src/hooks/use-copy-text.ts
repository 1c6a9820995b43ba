import { useTranslation } from 'react-i18next';
import { useSession } from '@/session/session-context';
import { useErrorToast } from './use-error-toast';
import { useToast } from './use-toast';

/** Writes to the clipboard, and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useSession().device;
  const showToast = useToast();
  const showError = useErrorToast();
  return (text) => {
    sharing.copyText(text).then(() => showToast({ message: t('notes.passage.copied') }), showError);
  };
}
