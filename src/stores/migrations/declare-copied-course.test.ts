import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { parseStoredValue } from '../stored-format';

it('makes a version 1 duplication refer to its whole source', () => {
  const value = { type: 'duplicateCourse', referencedIds: ['course', 'lesson'] };

  const edit = parseStoredValue(JSON.stringify({ version: 1, value }), 'users/ines/mutations/copy');

  expect(edit.referencedIds).toEqual([getSubtreeId('course')]);
});
