import { expect, it } from 'vitest';
import { addJsonField, encodeJson, joinJsonArray } from './json-text.ts';

const decodeJson = (json) => JSON.parse(json.toBuffer().toString());

it.each([[[]], [['crêpe']], [[{ title: '"}],🧵' }, null, 3]]])(
  'joins the elements %j',
  (elements) => {
    expect(decodeJson(joinJsonArray(elements.map(encodeJson)))).toEqual(elements);
  },
);

it('adds a field to an object that is already composed', () => {
  const module = addJsonField(encodeJson({ id: 1 }), 'title', encodeJson('Grain'));

  const json = addJsonField(module, 'materials', joinJsonArray([encodeJson('Darts')]));

  expect(decodeJson(json)).toEqual({ id: 1, title: 'Grain', materials: ['Darts'] });
});

it('leaves the source object unchanged when it adds a field', () => {
  const module = encodeJson({ id: 1 });

  addJsonField(module, 'title', encodeJson('Grain'));

  expect(decodeJson(module)).toEqual({ id: 1 });
});
