import type { ReactElement, ReactNode } from 'react';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import type { AsyncAction } from '@/hooks/use-async-action';

interface FormScreenProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  submitLabel: string;
  submission: AsyncAction<[]>;
  children: ReactNode;
}

export function FormScreen({
  submitLabel,
  submission,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <FormScrollView>{children}</FormScrollView>
      <BottomBar>
        <ErrorNotice error={submission.error} />
        <Button label={submitLabel} onPress={submission.run} />
      </BottomBar>
    </Screen>
  );
}
