import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/hooks/use-toast';
import { getChangedValues } from '@/lib/changed-values';

interface DraftNoticeProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  savedValues: Values;
}

/** Indicates that the form opened with a draft, and offers to reset it to `savedValues`. */
export function DraftNotice<Values extends FieldValues>({
  form,
  savedValues,
}: DraftNoticeProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const [hasDraft, setHasDraft] = useState(
    () => Object.keys(getChangedValues(savedValues, form.getValues())).length > 0,
  );
  if (!hasDraft) return null;

  function discardDraft(): void {
    const draftValues = form.getValues();
    form.reset(savedValues);
    setHasDraft(false);
    showToast({
      message: t('staff.form.draftDiscarded'),
      action: { label: t('staff.form.undo'), onPress: () => form.reset(draftValues) },
    });
  }

  return (
    <Notice
      tone="warning"
      icon={PencilLine}
      message={t('staff.form.draftRestored')}
      detail={t('staff.form.discardDraft')}
      onPress={discardDraft}
    />
  );
}
