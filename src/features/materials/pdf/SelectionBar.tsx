import type { ReactElement } from 'react';
import { BottomBar } from '@/components/layout/BottomBar';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { PdfSelection } from '@/device/pdf-protocol';
import type { Passage } from '@/domain/note-passage';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import type { PassageActionName, PassageActions } from '../passages/use-passage-actions';

interface SelectionBarProps {
  selection: PdfSelection;
  /** The open copy, which can be older than the material's file. */
  fileKey: string;
  actions: PassageActions;
  onClearSelection(): void;
}

export function SelectionBar({
  selection: { text, rectangles },
  fileKey,
  actions,
  onClearSelection,
}: SelectionBarProps): ReactElement {
  // In a narrow window, the icon of Highlight would push Copy to a second row.
  const hasIcon = !useIsNarrowWindow();
  const passage: Passage = {
    position: rectangles[0]?.pageNumber ?? 1,
    quotation: text,
    highlight: { fileKey, rectangles },
  };

  function getButtonProps(name: PassageActionName): SheetAction {
    const action = actions.createAction(name, passage);
    return {
      ...action,
      onPress() {
        onClearSelection();
        action.onPress();
      },
    };
  }

  return (
    <BottomBar className="flex-row flex-wrap gap-1.5 px-3">
      {(['highlight', 'note', 'ask'] as const).map((name) => {
        const { icon, ...buttonProps } = getButtonProps(name);
        const isPrimary = name === 'highlight';
        return (
          <Button
            key={name}
            {...buttonProps}
            size="small"
            variant={isPrimary ? 'primary' : 'tinted'}
            icon={isPrimary && hasIcon ? icon : undefined}
            className="grow"
          />
        );
      })}
      <IconButton {...getButtonProps('copy')} variant="tinted" />
    </BottomBar>
  );
}
