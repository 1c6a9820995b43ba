import { selectNextModule } from './dashboard-selectors';

function createEnrollment(completedAt, nextTitle) {
  return { status: 'active', modules: [{ completedAt }, { title: nextTitle, completedAt: null }] };
}

it('selects the next module of the course with the latest completion', () => {
  const enrollments = [
    createEnrollment('2027-01-04T09:00:00Z', 'Bodice'),
    createEnrollment('2027-01-06T09:00:00Z', 'Indigo'),
  ];

  expect(selectNextModule({ enrollments }).module.title).toBe('Indigo');
});

it('selects nothing from a course without modules', () => {
  expect(selectNextModule({ enrollments: [{ status: 'active', modules: [] }] })).toBeUndefined();
});
