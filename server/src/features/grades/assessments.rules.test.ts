import { expect, it } from 'vitest';
import { listAssessments } from './assessments.rules.ts';

const createGrade = (label, recordedAt = '2027-03-09', milestoneId = null) => ({
  label,
  recordedAt,
  milestoneId,
});
const createMilestone = (title, requiresSubmission = false) => ({
  id: `id of ${title}`,
  title,
  requiresSubmission,
});
const listTitles = (milestones, grades) =>
  listAssessments(milestones, grades).map(({ title }) => title);

it.each(['First Toile', 'FIRST TOILE', ' first  toile', 'Firsttoile', 'First\u00a0toile'])(
  'treats %j and "First toile" as one assessment, in its first spelling',
  (label) => {
    const grades = [createGrade(label), createGrade('First toile', '2027-03-01')];

    expect(listTitles([], grades)).toEqual(['First toile']);
  },
);

it('assigns a label to the milestone with that title', () => {
  const assessments = listAssessments([createMilestone('Sleeve')], [createGrade('sleeve')]);

  expect(assessments).toMatchObject([{ key: 'id of Sleeve', title: 'Sleeve' }]);
});

it('keeps a grade with its milestone after the milestone is renamed', () => {
  const grade = createGrade('Sleeve', '2027-03-01', 'id of Set-in sleeve');

  expect(listTitles([createMilestone('Set-in sleeve')], [grade])).toEqual(['Set-in sleeve']);
});

it('lists an ungraded milestone only when it requires a submission', () => {
  const milestones = [createMilestone('Buy calico'), createMilestone('Bodice', true)];

  expect(listTitles(milestones, [])).toEqual(['Bodice']);
});

it('orders labels by first use, after the milestones', () => {
  const grades = [createGrade('Attendance'), createGrade('Sketchbook', '2027-03-01')];

  expect(listTitles([createMilestone('Toile', true)], grades)).toEqual([
    'Toile',
    'Sketchbook',
    'Attendance',
  ]);
});
