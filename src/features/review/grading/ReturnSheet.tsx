import Send from 'lucide-react-native/icons/send';
import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Confirms a return, which cannot be undone. It closes before it calls `onConfirm`. */
export function ReturnSheet(props: ComponentProps<typeof ConfirmSheet>): ReactElement {
  function confirmReturn(): void {
    props.onClose();
    props.onConfirm();
  }

  return <ConfirmSheet {...props} icon={Send} tone="primary" onConfirm={confirmReturn} />;
}
