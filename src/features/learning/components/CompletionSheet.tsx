import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isLongTitle } from '@/components/layout/is-long-title';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { countCompletedModules, findIncompleteModule } from '@/domain/module-progress';
import { getModuleNumber, listModuleMilestones, type ModuleProps } from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';
import { CourseProgressRing } from './CourseProgressRing';

interface CompletionSheetProps extends ModuleProps {
  isOpen: boolean;
  onClose(): void;
  onUndo(): void;
}

function describeCompletion({ content, module }: ModuleProps): string {
  const { course, enrollment, modules } = content;
  const progressText =
    enrollment?.status === 'completed'
      ? t('learning.courseDone', { title: course.title })
      : t('learning.modulesDone', {
          completedCount: countCompletedModules(modules),
          moduleCount: modules.length,
        });
  const milestones = listModuleMilestones(content, module).filter(
    ({ requiresSubmission }) => !requiresSubmission,
  );
  if (!milestones[0]) return progressText;
  const { title } = milestones[0];
  return `${progressText} ${t('learning.milestonesTicked', { title, count: milestones.length })}`;
}

function describeNextModule({ content, module }: ModuleProps): string {
  return isLongTitle(module.title)
    ? t('learning.nextNumber', { number: getModuleNumber(content, module) })
    : t('learning.next', { title: module.title });
}

export function CompletionSheet({
  content,
  module,
  isOpen,
  onClose,
  onUndo,
}: CompletionSheetProps): ReactElement {
  const navigation = useNavigation();
  const openModule = useOpenModule(module.courseId);
  const nextModule = findIncompleteModule(content.modules, content.modules.indexOf(module));
  const title = t(nextModule ? 'learning.moduleCompleteTitle' : 'learning.courseCompleteTitle');

  function leaveModule(): void {
    onClose();
    if (nextModule) openModule(nextModule.id);
    else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <View className="items-center gap-3 pb-2">
        <CourseProgressRing percent={content.enrollment?.progressPct ?? 0} size={112} />
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {describeCompletion({ content, module })}
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label={
            nextModule
              ? describeNextModule({ content, module: nextModule })
              : t('learning.backToHome')
          }
          onPress={leaveModule}
        />
        <TextButton label={t('learning.undo')} onPress={onUndo} />
      </View>
    </Sheet>
  );
}
