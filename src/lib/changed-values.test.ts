import { createEdit } from './changed-values';

it('returns a cleared field', () => {
  expect(createEdit({ bio: 'Knitwear' }, { bio: null })).toEqual({
    changes: { bio: null },
    expectedValues: { bio: 'Knitwear' },
  });
});

it('omits an unchanged field', () => {
  expect(createEdit({ title: 'Toile' }, { title: 'Toile' })).toBeNull();
});

it('compares lists by their content', () => {
  expect(createEdit({ itemIds: ['a', 'b'] }, { itemIds: ['a', 'b'] })).toBeNull();
});
