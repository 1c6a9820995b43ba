import { expect, it } from 'vitest';
import { getAnnotationText } from './annotation-text.rules.ts';

it('returns the label of a selected option', () => {
  const options = [{ exportValue: '2', displayValue: 'Organza' }];

  expect(getAnnotationText({ fieldType: 'Ch', fieldValue: ['2'], options })).toBe('Organza');
});

it.each([
  ['a hidden field', { fieldType: 'Tx', fieldValue: 'Answer', hidden: true }],
  ['an empty field', { fieldType: 'Tx', fieldValue: null }],
  ['a checkbox', { fieldType: 'Btn', fieldValue: 'Off' }],
  ['a link', { subtype: 'Link', contentsObj: { str: 'Chapter 2' } }],
])('returns no text for %s', (_case, annotation) => {
  expect(getAnnotationText(annotation)).toBe('');
});
