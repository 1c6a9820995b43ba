import { getChangedValues } from './changed-values';

it('returns a cleared field', () => {
  expect(getChangedValues({ bio: 'Knitwear' }, { bio: null })).toEqual({ bio: null });
});

it('omits an unchanged field', () => {
  expect(getChangedValues({ title: 'Toile' }, { title: 'Toile' })).toEqual({});
});

it('compares lists by their content', () => {
  expect(getChangedValues({ itemIds: ['a', 'b'] }, { itemIds: ['a', 'b'] })).toEqual({});
});
