import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import type { ModuleProps } from '../content-selectors';
import { useModuleCompletion } from '../hooks/use-module-completion';
import { CompletionSheet } from './CompletionSheet';
import { Confetti } from './Confetti';

export function CompletionButton({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const { isSheetOpen, closeSheet, completeModule, undoCompletion } = useModuleCompletion(module);
  const buttonProps: ButtonProps = module.completedAt
    ? { variant: 'outline', label: t('learning.markIncomplete'), onPress: undoCompletion }
    : { label: t('learning.markComplete'), onPress: completeModule };

  return (
    <>
      <View className="flex-1">
        <Button {...buttonProps} />
        <DoubleTapGuard key={buttonProps.label} />
      </View>
      <CompletionSheet
        content={content}
        module={module}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        onUndo={undoCompletion}
      />
      {isSheetOpen && <Confetti />}
    </>
  );
}
