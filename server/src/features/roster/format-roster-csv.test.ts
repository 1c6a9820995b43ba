import { expect, it } from 'vitest';
import { formatRosterCsv } from './format-roster-csv.ts';

function createEntry({ grades = [], ...student } = {}) {
  return {
    student: { fullName: 'Asha Verma', email: 'a@example.com', phone: null, ...student },
    status: 'active',
    progressPct: 37,
    overdueMilestoneTitles: [],
    grades,
  };
}

const createGrade = (label, grade, date = '2027-03-01') => ({
  label,
  grade,
  recordedAt: new Date(date),
});

it('starts with a byte order mark', () => {
  expect(formatRosterCsv([])[0]).toBe('\ufeff');
});

it('sorts students by name', () => {
  const entries = ['Zoë Müller', 'Đặng Thị Ánh'].map((fullName) => createEntry({ fullName }));

  expect(formatRosterCsv(entries)).toMatch(/Đặng Thị Ánh.*Zoë Müller/s);
});

it('writes a column for each grade label, in the order of first use', () => {
  const csv = formatRosterCsv([
    createEntry({ grades: [createGrade('Sleeve', 'B', '2027-03-05')] }),
    createEntry({ fullName: 'Zoë Müller', grades: [createGrade('Toile', 'Pass')] }),
  ]);

  expect(csv.slice(1).split('\r\n')).toEqual([
    '"Name","Email","Phone","Status","Progress (%)","Overdue milestones","Toile","Sleeve","Toile: remarks","Sleeve: remarks"',
    '"Asha Verma","a@example.com","","Active",37,0,"","B","",""',
    '"Zoë Müller","a@example.com","","Active",37,0,"Pass","","",""',
    '',
  ]);
});

it('lists the grades of a repeated assessment from oldest to newest', () => {
  const grades = [createGrade('Toile', 'Pass', '2027-03-09'), createGrade('Toile', 'Fail')];

  expect(formatRosterCsv([createEntry({ grades })])).toContain(',0,"Fail, Pass",""\r\n');
});

it('writes labels that differ in letter case in one column', () => {
  const grades = [createGrade('First Toile', 'A', '2027-03-09'), createGrade('First toile', 'C')];

  expect(formatRosterCsv([createEntry({ grades })])).toContain(',0,"C, A",""\r\n');
});

it('writes remarks as text', () => {
  const grades = [{ ...createGrade('Toile', 'B'), remarks: '-2 cm at the "waist"' }];

  expect(formatRosterCsv([createEntry({ grades })])).toContain(`"B","'-2 cm at the ""waist"""\r\n`);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+1+1', `"'+1+1"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['\t=1+1', `"'\t=1+1"`],
  ['＝1+1', `"'＝1+1"`],
  ['Ana;=1+1', '"Ana;=1+1"'],
  ['Lee, "Jo"', '"Lee, ""Jo"""'],
])('writes the name %j as text', (fullName, expectedField) => {
  expect(formatRosterCsv([createEntry({ fullName })])).toContain(`\r\n${expectedField},`);
});

it.each([
  ['+44 7700 900123', `"'+44 7700 900123"`],
  ['07700900123', `"'07700900123"`],
])('writes the phone number %s as text', (phone, expectedField) => {
  expect(formatRosterCsv([createEntry({ phone })])).toContain(`,${expectedField},`);
});

it.each(['=A1', '1/2', '3-4'])('writes the grade label %s in the header as text', (label) => {
  const csv = formatRosterCsv([createEntry({ grades: [createGrade(label, 'A')] })]);

  expect(csv).toContain(`"Overdue milestones","'${label}",`);
});
