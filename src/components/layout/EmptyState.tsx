import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { Button, type ButtonProps } from '../ui/Button';
import { Message, type MessageProps } from '../ui/Message';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps extends Omit<MessageProps, 'children' | 'className'> {
  action?: ButtonProps;
}

export function EmptyState({ action, ...messageProps }: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <Message
      {...messageProps}
      className={mergeClasses('grow justify-center px-3', isWindowShort ? 'py-4' : 'py-10')}
    >
      {action && <Button className="min-w-48" {...action} />}
    </Message>
  );
}
