import type { ReactElement, ReactNode } from 'react';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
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
      <SubmitBar label={submitLabel} submission={submission} />
    </Screen>
  );
}
