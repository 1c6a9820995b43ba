import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { readData } from '@/services/api-client';
import type { ProgrammeInterest, RegisterRequest } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';

export interface RegistrationValues extends RegisterRequest {
  phone: string;
}

interface Registration {
  form: UseFormReturn<RegistrationValues>;
  submission: AsyncAction<[]>;
}

export function useRegistration(programmeInterest: ProgrammeInterest): Registration {
  const { t } = useTranslation();
  const session = useSession();
  const { form } = useDraftForm<RegistrationValues>('registration', {
    fullName: '',
    email: '',
    password: '',
    programmeInterest,
    phone: '',
  });

  async function registerStudent(body: RegistrationValues): Promise<void> {
    await startSession(session, await readData(session.api.POST('/auth/register', { body })));
  }

  const messages = t('auth.fieldErrors', { returnObjects: true });
  return { form, submission: useFormSubmit(form, registerStudent, messages) };
}
