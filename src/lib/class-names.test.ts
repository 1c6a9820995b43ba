import { mergeClasses } from './class-names';

it('keeps a theme font size beside a text colour', () => {
  expect(mergeClasses('text-caption', 'text-danger')).toBe('text-caption text-danger');
});

it('keeps the later of two theme radii', () => {
  expect(mergeClasses('rounded-full', 'rounded-card')).toBe('rounded-card');
});
