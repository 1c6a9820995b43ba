import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import type { Submission } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { GradeSelector } from './GradeSelector';
import { useUpdateReview } from './use-update-review';

const CONTROL_CLASS = 'min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60';
const LABEL_PROPS: TextProps = {
  variant: 'caption',
  maxFontSizeMultiplier: MAX_FONT_SCALES.tight,
  className: 'shrink font-semibold',
};

interface GradingControlsProps {
  submission: Submission;
  onAddComment(): void;
}

/** The parts of a review that concern the whole submission. */
export function GradingControls({ submission, onAddComment }: GradingControlsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { setGrade, toggleRevisionRequest } = useUpdateReview(submission);
  const { grade, isRevisionRequested, returnedAt } = submission;
  const revisionColor = isRevisionRequested ? 'primary' : 'muted-foreground';

  return (
    <View className="border-t border-border pb-3">
      <View className="flex-row justify-between gap-3 px-5">
        <Pressable
          role="button"
          aria-label={t('review.comments.addOverall')}
          onPress={onAddComment}
          className={CONTROL_CLASS}
        >
          <Icon icon={MessageCirclePlus} size={18} color="primary" />
          <Text {...LABEL_PROPS} color="primary">
            {t('comments.overall')}
          </Text>
        </Pressable>
        <Pressable
          role="checkbox"
          aria-checked={isRevisionRequested}
          onPress={toggleRevisionRequest}
          className={CONTROL_CLASS}
        >
          <Icon icon={isRevisionRequested ? SquareCheck : Square} size={18} color={revisionColor} />
          <Text {...LABEL_PROPS} color={revisionColor}>
            {t('review.grade.requestRevision')}
          </Text>
        </Pressable>
      </View>
      {/* Seven 44-point targets need all of a small phone's width. */}
      <View className={isNarrowWindow ? 'px-1.5' : 'px-[18px]'}>
        <GradeSelector value={grade} isRemovable={!returnedAt} onChange={setGrade} />
      </View>
    </View>
  );
}
