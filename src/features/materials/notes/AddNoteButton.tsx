import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { createNoteAnchor } from '@/domain/note-anchor';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { useIsLargeText } from '@/theme/font-scaling';
import type { NoteTarget } from '../material-view';

interface AddNoteButtonProps extends Pick<ButtonProps, 'onPress'> {
  target: NoteTarget;
}

/** Its label follows the current page or second. */
export function AddNoteButton({ target, onPress }: AddNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  // With little space, the icon would push the button beside this one to a second row.
  const hasIcon = !useIsNarrowWindow();
  // A second row of buttons would leave a video's transcript no height.
  const isLargeText = useIsLargeText();
  const label = useStore(target.positionStore, ({ position }): string => {
    const { pageNumber, timeSeconds } = createNoteAnchor(target.material.type, position);
    if (pageNumber !== null) return t('notes.addOnPage', { pageNumber });
    if (timeSeconds !== null)
      return t('notes.addAtTime', { time: formatPlaybackTime(timeSeconds) });
    return t('notes.add');
  });
  return (
    <Button
      variant="tinted"
      icon={hasIcon ? NotebookPen : undefined}
      label={isLargeText ? t('notes.passage.note') : label}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
