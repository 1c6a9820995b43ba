import type { ReactElement } from 'react';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { mergeClasses } from '@/lib/class-names';
import { Button, type ButtonProps } from '../ui/Button';
import { Message, type MessageProps } from '../ui/Message';

interface EmptyStateProps extends Omit<MessageProps, 'children' | 'className'> {
  action?: ButtonProps;
}

export function EmptyState({ action, ...messageProps }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Message
      {...messageProps}
      className={mergeClasses('grow justify-center px-3', isShortWindow ? 'py-4' : 'py-10')}
    >
      {action && <Button className="min-w-48" {...action} />}
    </Message>
  );
}
