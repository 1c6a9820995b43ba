import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseProgressBar } from '@/components/CourseProgressBar';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { ContentProps } from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';
import { ModuleMarker } from './ModuleMarker';

interface ModuleHeaderProps extends ContentProps {
  moduleId: string;
}

export function ModuleHeader({ content, moduleId }: ModuleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { course, enrollment, modules } = content;
  const openModule = useOpenModule(course.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectModule(selectedId: string): void {
    setIsSheetOpen(false);
    openModule(selectedId);
  }

  return (
    <>
      <ScreenHeader
        actions={
          <IconButton
            icon={List}
            label={t('learning.allModules')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          {course.title}
        </Text>
        {enrollment && <CourseProgressBar percent={enrollment.progressPct} />}
      </ScreenHeader>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('learning.modules')}
      >
        <ListGroup>
          {modules.map((module) => (
            <ListRow
              key={module.id}
              title={module.title}
              leading={<ModuleMarker content={content} module={module} />}
              onPress={() => selectModule(module.id)}
            >
              {module.id === moduleId && <Badge tone="primary" label={t('learning.openModule')} />}
            </ListRow>
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
