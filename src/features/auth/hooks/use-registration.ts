import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useCredentialCheck } from '@/hooks/use-credential-check';
import { useDraftForm, type RestoredDraft } from '@/hooks/use-draft-form';
import { useOnLeave } from '@/hooks/use-on-leave';
import { createFailureLogger } from '@/lib/logger';
import { readData } from '@/services/api-client';
import type { ProgrammeInterest, RegisterRequest } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';
import { intendedCoursePreference } from '@/stores/intended-course';

export interface RegistrationValues extends RegisterRequest {
  phone: string;
}

interface Registration {
  form: UseFormReturn<RegistrationValues>;
  restoredDraft: RestoredDraft | null;
  submission: AsyncAction<[]>;
}

export function useRegistration(programmeInterest: ProgrammeInterest): Registration {
  const { t } = useTranslation();
  const session = useSession();
  const checkCredentials = useCredentialCheck();
  const { form, restoredDraft } = useDraftForm<RegistrationValues>('registration', {
    fullName: '',
    email: '',
    password: '',
    programmeInterest,
    phone: '',
  });

  // The next person to sign in on this phone would otherwise be offered the visitor's course.
  useOnLeave(() => {
    session.userPreferences
      .removeRecords([intendedCoursePreference.id])
      .catch(createFailureLogger('remove the intended course'));
  });

  async function registerStudent(body: RegistrationValues): Promise<void> {
    const result = await readData(session.api.POST('/auth/register', { body })).catch(
      (error: unknown) => checkCredentials(error, body),
    );
    await startSession(session, result);
  }

  const messages = t('auth.fieldErrors', { returnObjects: true });
  return { form, restoredDraft, submission: useFormSubmit(form, registerStudent, messages) };
}
