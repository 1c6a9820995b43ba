import { useSession } from '@/session/session-context';
import type { Toast } from '@/stores/toast.store';

export function useToast(): (toast: Toast) => void {
  return useSession().toastStore.getState().showToast;
}
