import type { ReactElement } from 'react';
import type { AsyncAction } from '@/hooks/use-async-action';
import { BottomBar } from '../layout/BottomBar';
import { ErrorNotice } from '../layout/ErrorNotice';
import { Button, type ButtonProps } from '../ui/Button';

interface SubmitBarProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: AsyncAction<[]>;
}

/** A form's submit button, below the reason that its last submission failed. */
export function SubmitBar({ submission, ...buttonProps }: SubmitBarProps): ReactElement {
  return (
    <BottomBar>
      <ErrorNotice error={submission.error} />
      <Button {...buttonProps} isLoading={submission.isPending} onPress={submission.run} />
    </BottomBar>
  );
}
