import { selectContinueTarget } from './dashboard-selectors';

function createEnrollment(courseId, completedAt, nextTitle) {
  const modules = [
    { id: `${courseId}-1`, completedAt },
    { id: `${courseId}-2`, title: nextTitle, completedAt: null },
  ];
  return { courseId, status: 'active', modules };
}

const enrollments = [
  createEnrollment('draping', '2027-01-04T09:00:00Z', 'Bodice'),
  createEnrollment('textiles', '2027-01-06T09:00:00Z', 'Indigo'),
];

function selectTargetAfter(values, studentEnrollments = enrollments) {
  const pdf = { courseId: 'draping', moduleId: 'draping-2', type: 'pdf', pageCount: 117 };
  const lastMaterialPosition = { ...pdf, position: 94, isFinished: false, ...values };
  const { module, material } = selectContinueTarget({
    enrollments: studentEnrollments,
    lastMaterialPosition,
  });
  return { moduleTitle: module.title, position: material?.position };
}

it('selects the next module of the course with the latest completion, without a position', () => {
  const target = selectContinueTarget({ enrollments, lastMaterialPosition: null });

  expect(target.module.title).toBe('Indigo');
});

it('selects nothing from a course without modules', () => {
  const dashboard = { enrollments: [{ status: 'active', modules: [] }] };

  expect(selectContinueTarget(dashboard)).toBeUndefined();
});

it('selects the last position', () => {
  expect(selectTargetAfter({})).toEqual({ moduleTitle: 'Bodice', position: 94 });
});

it('selects the last position of a second reading', () => {
  expect(selectTargetAfter({ isFinished: true })).toEqual({ moduleTitle: 'Bodice', position: 94 });
});

it('selects the module of a material that was left at its end', () => {
  expect(selectTargetAfter({ position: 117, isFinished: true })).toEqual({ moduleTitle: 'Bodice' });
});

it('selects the next incomplete module once the position’s module is complete', () => {
  const position = { moduleId: 'draping-1', viewedAt: '2027-01-03T09:00:00Z' };

  expect(selectTargetAfter(position)).toEqual({ moduleTitle: 'Bodice' });
});

it.each(['active', 'completed'])(
  'selects a position viewed after its module’s completion, in an enrollment that is %s',
  (status) => {
    const position = { moduleId: 'draping-1', viewedAt: '2027-01-05T09:00:00Z' };

    expect(selectTargetAfter(position, [{ ...enrollments[0], status }])).toEqual({ position: 94 });
  },
);

it('ignores a position in a course without an active enrollment', () => {
  expect(selectTargetAfter({ courseId: 'lighting' })).toEqual({ moduleTitle: 'Indigo' });
});
