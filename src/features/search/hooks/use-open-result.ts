import { useNavigation } from '@react-navigation/native';
import { getNotePosition } from '@/domain/note-anchor';
import { findLessonPosition } from '../lesson-text';
import type { SearchEntry } from '../search-index';
import { findBestMatch } from '../text-matching';

/** Opens a result at its page, second or paragraph. */
export function useOpenResult(): (entry: SearchEntry, terms: string[]) => void {
  const navigation = useNavigation();

  return ({ target, foldedText }, terms) => {
    if (target.kind === 'module') {
      navigation.navigate('Module', {
        courseId: target.module.courseId,
        moduleId: target.module.id,
      });
    } else if (target.kind === 'material') {
      const { module, material, pageNumber } = target;
      navigation.navigate('Material', {
        courseId: module.courseId,
        materialId: material.id,
        position: material.body ? findLessonPosition(material.body, terms) : pageNumber,
        query: pageNumber ? findBestMatch(foldedText, terms).text : undefined,
      });
    } else if (target.note.materialId) {
      const { courseId, materialId } = target.note;
      navigation.navigate('Material', {
        courseId,
        materialId,
        position: getNotePosition(target.note),
      });
    } else {
      navigation.navigate('CourseOutline', { courseId: target.note.courseId, section: 'notes' });
    }
  };
}
