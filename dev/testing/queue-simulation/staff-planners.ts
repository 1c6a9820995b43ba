import { buildFieldEdit, definePlanner, listIds } from './planned-edit';
import { COURSE_ID as courseId } from './server';
import { listGrades, listMaterials } from './state';

const listCourse = ({ content }) => [content.course];
const listAllCourses = ({ courses }) => courses;
const listModules = ({ content }) => content.modules;
const listMilestones = ({ content }) => content.milestones;
const listDeletableMilestones = (state) =>
  listMilestones(state).filter(({ requiresSubmission }) => !requiresSubmission);

const identifyRecord = ({ id, moduleId, title }) => ({ id, courseId, moduleId, title });
const selectModuleId = ({ state, index }) => listModules(state)[index % 3]?.id ?? null;

async function buildSource(type, { text, enqueueFile }) {
  return type === 'pdf' ? { fileKey: await enqueueFile() } : { body: text };
}

export const STAFF_PLANNERS = {
  updateCourse: definePlanner(listCourse, (course, { text, index }) => ({
    courseId,
    ...buildFieldEdit(course, index % 2 ? { description: text } : { seatLimit: index + 1 }),
  })),
  setCourseCover: definePlanner(listCourse, async (course, { enqueueFile }) => ({
    courseId,
    ...buildFieldEdit(course, { coverKey: await enqueueFile() }),
  })),
  duplicateCourse: definePlanner(listAllCourses, (source, { id, text }) => ({
    source,
    fields: { id, title: text, intakeDate: '2027-04-05' },
  })),
  deleteCourse: definePlanner(listAllCourses, ({ id }) => ({ courseId: id })),

  createModule: definePlanner(listCourse, ({ moduleCount }, { id, text }) => ({
    id,
    courseId,
    title: text,
    summary: '',
    moduleCount: moduleCount + 1,
  })),
  updateModule: definePlanner(listModules, (module, { text, index }) => ({
    ...identifyRecord(module),
    ...buildFieldEdit(module, index % 2 ? { title: text } : { summary: text }),
  })),
  reorderModules: definePlanner(listCourse, (_course, { state }) => ({
    courseId,
    ids: listIds(listModules(state)).reverse(),
  })),
  deleteModule: definePlanner(listModules, (module, { state }) => ({
    ...identifyRecord(module),
    moduleCount: listModules(state).length - 1,
    expectedChildIds: listIds(module.materials),
  })),

  createMaterial: definePlanner(listModules, async (module, step) => {
    const type = step.index % 3 ? 'pdf' : 'text';
    const source = await buildSource(type, step);
    return { id: step.id, courseId, moduleId: module.id, title: step.text, type, source };
  }),
  renameMaterial: definePlanner(listMaterials, (material, { text }) => ({
    ...identifyRecord(material),
    ...buildFieldEdit(material, { title: text }),
  })),
  replaceMaterialSource: definePlanner(listMaterials, async (material, step) => ({
    ...identifyRecord(material),
    ...buildFieldEdit(material, await buildSource(material.type, step)),
  })),
  reorderMaterials: definePlanner(listModules, ({ id, materials }) => ({
    courseId,
    moduleId: id,
    ids: listIds(materials).reverse(),
  })),
  deleteMaterial: definePlanner(listMaterials, ({ id, moduleId, title, fileKey, body }) => ({
    id,
    courseId,
    moduleId,
    expectedValues: { title, fileKey, body },
  })),

  createMilestone: definePlanner(listCourse, (_course, step) => ({
    id: step.id,
    courseId,
    title: step.text,
    dueWeek: (listMilestones(step.state).at(-1)?.dueWeek ?? 0) + 1,
    moduleId: selectModuleId(step),
  })),
  updateMilestone: definePlanner(listMilestones, (milestone, step) => ({
    id: milestone.id,
    courseId,
    ...buildFieldEdit(milestone, { moduleId: selectModuleId(step) }),
  })),
  deleteMilestone: definePlanner(listDeletableMilestones, ({ id }) => ({ id, courseId })),

  createGrade: definePlanner(listCourse, (_course, { id, text }) => ({
    courseId,
    record: { id, enrollmentId: 'enrollment', label: text, grade: 'A', remarks: null },
  })),
  updateGrade: definePlanner(listGrades, (record, { text }) => ({
    courseId,
    record,
    ...buildFieldEdit(record, { remarks: text }),
  })),
  deleteGrade: definePlanner(listGrades, (record) => ({
    courseId,
    record,
    expectedValues: { remarks: record.remarks },
  })),
};
