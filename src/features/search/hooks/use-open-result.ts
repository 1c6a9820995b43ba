import { useNavigation } from '@react-navigation/native';
import { getNotePosition } from '@/domain/note-anchor';
import { findLessonPosition } from '../lesson-text';
import type { SearchEntry } from '../search-index';
import { findBestMatch, splitQuery } from '../text-matching';

/** Opens a result at its page, second or paragraph. */
export function useOpenResult(): (entry: SearchEntry, query: string) => void {
  const navigation = useNavigation();

  return ({ target, foldedText }, query) => {
    const words = splitQuery(query);
    if (target.kind === 'module') {
      navigation.navigate('Module', {
        courseId: target.module.courseId,
        moduleId: target.module.id,
      });
    } else if (target.kind === 'material') {
      const { module, material, pageNumber, startSeconds } = target;
      navigation.navigate('Material', {
        courseId: module.courseId,
        materialId: material.id,
        position: material.body
          ? findLessonPosition(material.body, words)
          : (pageNumber ?? startSeconds),
        query: pageNumber ? findBestMatch(foldedText, words).text : undefined,
      });
    } else if (target.kind === 'question') {
      navigation.navigate('Question', { questionId: target.question.id });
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
