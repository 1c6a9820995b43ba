import { useCallback } from 'react';
import { describeError } from '@/lib/error-messages';
import { useToast } from './use-toast';

/** Reports the failure of a control that has no space for an inline error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback((error) => showToast({ message: describeError(error) }), [showToast]);
}
