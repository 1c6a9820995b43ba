import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { useErrorToast } from '@/hooks/use-error-toast';
import { shareFile } from '@/offline/files/share-file';
import { useSession } from '@/session/session-context';

/** Offers the PDF at `path` to other apps. A failure shows as a toast. */
export function useSharePdf(path: string, title: string): AsyncAction<[]> {
  const session = useSession();
  const showError = useErrorToast();
  return useAsyncAction(() =>
    shareFile(session, { title, extension: 'pdf', source: { path } }).catch(showError),
  );
}
