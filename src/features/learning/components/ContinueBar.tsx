import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { countCompletedModules } from '@/domain/module-progress';
import { findCurrentModule, getModuleNumber, type ContentProps } from '../content-selectors';
import { useOpenModule } from '../hooks/use-open-module';

export function ContinueBar({ content }: ContentProps): ReactElement | null {
  const { t } = useTranslation();
  const openModule = useOpenModule(content.course.id);
  const module = findCurrentModule(content);
  if (!module) return null;

  const isStarted = countCompletedModules(content.modules) > 0 || content.positions.length > 0;
  const number = getModuleNumber(content, module);
  return (
    <BottomBar>
      <Button
        icon={Play}
        label={t(isStarted ? 'learning.continueModule' : 'learning.startModule', { number })}
        onPress={() => openModule(module.id)}
      />
    </BottomBar>
  );
}
