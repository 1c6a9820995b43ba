import { expect, it } from 'vitest';
import { parseRecipientList } from './recipient-list.rules.ts';

it.each([
  ['a Gmail header', 'To: Asha Verma <asha@example.com>, Nia Kamau <NIA@example.com>,'],
  ['an Outlook header', 'Cc: Verma, Asha <asha@example.com>; Kamau, Nia <nia@example.com>'],
  ['quoted names', '"Verma, Asha" <asha@example.com>, “Nia Kamau” <nia@example.com>'],
  [
    'mailto links',
    "'Asha Verma' [mailto:asha@example.com]\nNia Kamau <nia@example.com<mailto:nia@example.com>>",
  ],
  [
    'tabs, a header and blank lines',
    'Name\tE-mail\r\nAsha Verma\tasha@example.com\r\n\t\r\n\r\nNia Kamau\tnia@example.com\r\n',
  ],
  [
    'names in two columns',
    'No.;First;Last;Email\n1;Asha;Verma;asha@example.com\n2;Nia;Kamau;nia@example.com',
  ],
  [
    'quoted CSV',
    '\ufeff"asha@example.com","Verma, Asha","2027"\n"nia@example.com","Kamau, Nia",""',
  ],
  ['a numbered list', '1. Asha Verma (asha@example.com)\n2) Nia Kamau – nia@example.com.'],
  [
    'invisible and full-width characters',
    'Asha\u00a0Verma <\u200basha@example.com>；Nia Kamau <nia＠example.com>',
  ],
])('parses %s', (_format, text) => {
  expect(parseRecipientList(text)).toEqual({
    recipients: [
      { email: 'asha@example.com', fullName: 'Asha Verma' },
      { email: 'nia@example.com', fullName: 'Nia Kamau' },
    ],
    invalidEntries: [],
    duplicateCount: 0,
  });
});

it.each([', ', ';', '\t', ' ', '\n'])('parses bare addresses separated by %j', (separator) => {
  const { recipients } = parseRecipientList(`asha@example.com${separator}o’neil@example.com`);

  expect(recipients).toEqual([
    { email: 'asha@example.com', fullName: null },
    { email: "o'neil@example.com", fullName: null },
  ]);
});

it.each([
  ['Course,Email,Name\nFashion,asha@example.com,Asha Verma', 'Asha Verma'],
  ['Student\tEmail\tCourse\nVerma, Asha\tasha@example.com\tFashion', 'Asha Verma'],
  ['Name,Email,Course\n赵文,wen@example.com,Fashion', '赵文'],
  ['Name,Email,Course\n,asha@example.com,Fashion', null],
  ['Fashion Design,Asha Verma,asha@example.com', null],
])('takes no other column of %j as the name', (text, expectedName) => {
  expect(parseRecipientList(text).recipients).toMatchObject([{ fullName: expectedName }]);
});

it('keeps a bare address that follows a bracketed one without a separator', () => {
  expect(parseRecipientList('Asha <asha@example.com> nia@example.com').recipients).toHaveLength(2);
});

it('counts a repeated address, and keeps its name', () => {
  const list = parseRecipientList(
    'asha@example.com\nAsha Verma <ASHA@example.com>\nasha@example.com',
  );

  expect(list).toMatchObject({ recipients: [{ fullName: 'Asha Verma' }], duplicateCount: 2 });
});

it.each([
  ['asha@example.com\nNia Kamau\t', 'Nia Kamau'],
  ['asha@example.com\nNia Kamau\tnia@example', 'Nia Kamau nia@example'],
  ['asha@example.com\nNia <nia kamau@example.com>', 'Nia <nia kamau@example.com>'],
  ['asha@example.com\nNia Kamau\tnia kamau@example.com', 'Nia Kamau nia kamau@example.com'],
  ['asha@example.com\nNia Kamau\tno email yet', 'Nia Kamau no email yet'],
  ['asha@example.com, nia.example.com', 'nia.example.com'],
  ['asha@example.com; nia@@example.com', 'nia@@example.com'],
])('reports the entry without a valid address in %j', (text, expectedEntry) => {
  expect(parseRecipientList(text)).toMatchObject({
    recipients: [{ email: 'asha@example.com', fullName: null }],
    invalidEntries: [expectedEntry],
  });
});

it('reports a name without an address in a list', () => {
  const { invalidEntries } = parseRecipientList('asha@example.com, Yuki Mori, nia@example.com');

  expect(invalidEntries).toEqual(['Yuki Mori']);
});
