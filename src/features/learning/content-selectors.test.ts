import { findCurrentModule } from './content-selectors';

it('continues the module of the last viewed material while an earlier one is incomplete', () => {
  const modules = ['darts', 'bias'].map((id) => ({
    id,
    completedAt: null,
    materials: [{ id: `${id}-pdf`, moduleId: id, type: 'pdf', pageCount: 117 }],
  }));
  const positions = [
    { materialId: 'bias-pdf', position: 30, isFinished: false, viewedAt: '2027-01-05T09:00:00Z' },
    { materialId: 'darts-pdf', position: 4, isFinished: false, viewedAt: '2027-01-04T09:00:00Z' },
  ];

  expect(findCurrentModule({ enrollment: {}, modules, positions }).id).toBe('bias');
});
