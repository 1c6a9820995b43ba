import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getCurrentRecord } from '@/lib/app-error';
import { raiseSeatLimit } from '@/queries/enrollments/enrollments.commands';
import type { Course, StaffEnrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { COURSE_LIMITS } from '@server/features/courses/courses.rules';
import { parseInteger, validateInteger } from '@server/http/validation.rules';

interface SeatLimitFormProps {
  course: StaffEnrollment['course'];
  onSaved(): void;
}

export function SeatLimitForm({ course, onSaved }: SeatLimitFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const seatsTaken = course.seatLimit - course.seatsLeft;
  const limits = { min: seatsTaken + 1, max: COURSE_LIMITS.seatLimit.max };
  const [initialSeatLimit] = useState(course.seatLimit);
  const [expectedSeatLimit, setExpectedSeatLimit] = useState(initialSeatLimit);
  const suggestSeatLimit = (seatLimit: number): string => String(Math.max(limits.min, seatLimit));
  const form = useForm({
    defaultValues: { seatLimit: suggestSeatLimit(initialSeatLimit) },
  });
  const submission = useFormSubmit(form, async ({ seatLimit }) => {
    try {
      await raiseSeatLimit(session, course.id, {
        seatLimit: parseInteger(seatLimit),
        expectedSeatLimit,
      });
      onSaved();
    } catch (error) {
      const savedCourse = getCurrentRecord(error) as Course | undefined;
      if (!savedCourse) throw error;
      setExpectedSeatLimit(savedCourse.seatLimit);
      form.setValue('seatLimit', suggestSeatLimit(savedCourse.seatLimit));
    }
  });

  return (
    <>
      {expectedSeatLimit !== initialSeatLimit && (
        <Notice
          tone="warning"
          message={t('roster.seats.changed', { seatLimit: expectedSeatLimit })}
        />
      )}
      <FormTextField
        control={form.control}
        name="seatLimit"
        rules={{
          validate: (text) => validateInteger(text, limits) && t('roster.seats.invalid', limits),
        }}
        label={t('roster.seats.label')}
        hint={
          course.seatsLeft > 0
            ? undefined
            : t('roster.seats.hint', { count: seatsTaken, title: course.title })
        }
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submission.run()}
      />
      <ErrorNotice error={submission.error} onRetry={submission.run} />
      <Button
        label={t('roster.seats.submit')}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
