import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getNotePosition } from '@/domain/note-anchor';
import { formatDate } from '@/lib/dates';
import type { Note } from '@/services/generated/api';
import { useFontScale } from '@/theme/font-scaling';
import { Quotation } from '../questions/Quotation';
import { SyncMark } from '../sync/SyncMark';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { NoteAnchorBadge } from './NoteAnchorBadge';

/** With less space beside the badge, the caption moves below it. */
const MIN_CAPTION_WIDTH = 112;

interface NoteCardProps {
  note: Note;
  /** For a list that mixes materials. */
  materialTitle?: string;
  onPress?(): void;
  onOpenMenu(): void;
}

export function NoteCard({
  note,
  materialTitle,
  onPress,
  onOpenMenu,
}: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const hasAnchor = getNotePosition(note) !== undefined;
  const caption = materialTitle ?? (hasAnchor ? null : formatDate(note.createdAt));
  const content = (
    <>
      <View className="min-h-[26px] flex-row flex-wrap items-center gap-2 pr-9">
        <NoteAnchorBadge anchor={note} tone={onPress ? 'primary' : 'neutral'} />
        {caption ? (
          <Text
            variant="caption"
            color="muted-foreground"
            numberOfLines={2}
            className="max-w-full grow font-semibold"
            style={{ flexBasis: MIN_CAPTION_WIDTH * fontScale }}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      {note.quotation ? <Quotation text={note.quotation} /> : null}
      {note.body ? <Text>{note.body}</Text> : null}
      <SyncMark recordId={note.id} />
    </>
  );

  return (
    <Card className="p-0">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className="gap-2 p-4 active:opacity-60">
          {content}
        </Pressable>
      ) : (
        <View accessible className="gap-2 p-4">
          {content}
        </View>
      )}
      <View className="absolute right-1.5 top-[7px]">
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('notes.options')}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
