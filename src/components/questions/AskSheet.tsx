import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createNoteAnchor } from '@/domain/note-anchor';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useEnrollment } from '@/queries/courses/courses';
import { useProfile } from '@/queries/profile/profile';
import { createQuestion } from '@/queries/questions/questions.mutations';
import type { Material } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { QUESTION_LIMITS } from '@server/features/questions/questions.rules';
import { validateText } from '@server/http/validation.rules';
import { DraftNotice } from '../forms/DraftNotice';
import { createFieldRules } from '../forms/field-errors';
import { FormTextField } from '../forms/FormTextField';
import { useFormSubmit } from '../forms/use-form-submit';
import { NoteAnchorBadge } from '../notes/NoteAnchorBadge';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { formatQuotation } from './format-quotation';
import { Quotation } from './Quotation';

export interface QuestionSource {
  courseId: string;
  material: Pick<Material, 'id' | 'title' | 'type'>;
}

export interface QuestionTarget extends QuestionSource {
  /** A PDF's page number, a video's second, or the scrolled fraction of a text. */
  position: number;
  quotation?: string;
}

function AskForm({ target, onClose }: { target: QuestionTarget; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { courseId, material } = target;
  const { account } = useSession();
  const studentName = useProfile().data?.fullName ?? null;
  const courseTitle = useEnrollment(courseId)?.course.title ?? '';
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [id] = useState(() => randomUUID());
  const [anchor] = useState(() => createNoteAnchor(material.type, target.position));
  const [quotation] = useState(() => formatQuotation(target.quotation));
  const { form, restoredDraft, clearDraft } = useDraftForm(`new-question-${material.id}`, {
    body: '',
  });

  const sendAction = useFormSubmit(form, async ({ body }) => {
    const isQueued = await enqueueMutation(createQuestion, {
      ...anchor,
      id,
      courseId,
      courseTitle,
      materialId: material.id,
      materialTitle: material.title,
      materialType: material.type,
      quotation,
      studentId: account?.id ?? null,
      studentName,
      body: body.trim(),
      isShared: false,
      sharedCommentIds: [],
      resolvedMessageId: null,
      createdAt: new Date().toISOString(),
      comments: [],
    });
    if (!isQueued) return;
    onClose();
    showToast({ message: t(isOnline ? 'questions.sent' : 'questions.queued') });
    await clearDraft();
  });

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {t('questions.askTitle')}
        </Text>
        <NoteAnchorBadge anchor={anchor} />
      </View>
      {quotation ? <Quotation text={quotation} numberOfLines={3} /> : null}
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        control={form.control}
        name="body"
        rules={createFieldRules((body: string) => validateText(body, QUESTION_LIMITS.body), {
          required: t('questions.required'),
          too_big: t('questions.tooLong', { maxLength: QUESTION_LIMITS.body.max }),
        })}
        label={t('questions.field')}
        placeholder={t('questions.placeholder')}
        hint={t('questions.privacyHint')}
        autoFocus
        multiline
        className="max-h-44"
      />
      <Button label={t('questions.send')} onPress={sendAction.run} />
    </>
  );
}

interface AskSheetProps {
  /** Null closes the sheet. */
  target: QuestionTarget | null;
  onClose(): void;
}

export function AskSheet({ target, onClose }: AskSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={target !== null} onClose={onClose} title={t('questions.askTitle')} isTitleHidden>
      {target && <AskForm target={target} onClose={onClose} />}
    </Sheet>
  );
}
