import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ModuleProps } from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';
import { CompletionButton } from './CompletionButton';

export function ModuleBar({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const openModule = useOpenModule(module.courseId);
  const index = content.modules.indexOf(module);
  const previousModule = content.modules[index - 1];
  const nextModule = content.modules[index + 1];

  return (
    <BottomBar className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t('learning.previousModule')}
        isDisabled={!previousModule}
        onPress={() => previousModule && openModule(previousModule.id)}
      />
      {content.enrollment ? (
        <CompletionButton content={content} module={module} />
      ) : (
        <Text variant="caption" color="muted-foreground" className="flex-1 text-center">
          {t('learning.studentView')}
        </Text>
      )}
      <IconButton
        icon={ChevronRight}
        label={t('learning.nextModule')}
        variant={module.completedAt && nextModule ? 'primary' : 'muted'}
        isDisabled={!nextModule}
        onPress={() => nextModule && openModule(nextModule.id)}
      />
    </BottomBar>
  );
}
