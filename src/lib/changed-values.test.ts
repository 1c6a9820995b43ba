import { getChangedValues } from './changed-values';

it('returns a cleared field and omits an unchanged one', () => {
  const initialValues = { title: 'Toile', bio: 'Knitwear' };

  expect(getChangedValues(initialValues, { title: 'Toile', bio: null })).toEqual({ bio: null });
});

it('compares lists by their content', () => {
  expect(getChangedValues({ itemIds: ['a', 'b'] }, { itemIds: ['a', 'b'] })).toEqual({});
});
