import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoteCard } from '@/components/notes/NoteCard';
import { Text } from '@/components/ui/Text';
import { getNotePosition } from '@/domain/note-anchor';
import type { Note } from '@/services/generated/api';
import type { NoteGroup } from '../note-groups';

interface CourseNoteRowProps {
  group: NoteGroup;
  note: Note;
  onOpenMenu(): void;
}

/** The first note of a group also shows the group's title. */
export function CourseNoteRow({ group, note, onOpenMenu }: CourseNoteRowProps): ReactElement {
  const navigation = useNavigation();
  const { courseId, materialId } = note;

  function openMaterial(): void {
    if (materialId)
      navigation.navigate('Material', { courseId, materialId, position: getNotePosition(note) });
  }

  return (
    <View className="gap-3 pt-3">
      {note === group.notes[0] && (
        <Text
          role="heading"
          variant="overline"
          color="muted-foreground"
          numberOfLines={2}
          className="pt-1"
        >
          {group.title}
        </Text>
      )}
      <NoteCard
        note={note}
        materialTitle={note.materialTitle}
        onPress={group.moduleId ? openMaterial : undefined}
        onOpenMenu={onOpenMenu}
      />
    </View>
  );
}
