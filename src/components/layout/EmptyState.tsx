import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../ui/Button';
import { Message, type MessageProps } from '../ui/Message';

interface EmptyStateProps extends Omit<MessageProps, 'children' | 'className'> {
  action?: ButtonProps;
}

export function EmptyState({ action, ...messageProps }: EmptyStateProps): ReactElement {
  return (
    <Message {...messageProps} className="grow justify-center px-3 py-10">
      {action && <Button className="min-w-48" {...action} />}
    </Message>
  );
}
