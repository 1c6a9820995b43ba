import { getItemSettings } from '@server/features/portfolio/portfolio.rules';
import { getNextOrder } from '@server/features/projects/projects.rules';
import { buildFieldEdit, definePlanner, listIds } from './planned-edit';
import { COURSE_ID as courseId } from './server';
import { listMaterials, listPortfolioItems, listWorkItems } from './state';

const listPortfolio = ({ portfolio }) => [portfolio];
const listSections = ({ portfolio }) => portfolio.sections;
const listProjects = ({ projects }) => projects;
const listNotes = ({ notes }) => notes;
const listModules = ({ content }) => content.modules;
const listUnselectedItems = (state) =>
  listWorkItems(state).filter(({ id }) => !state.portfolio.itemIds.includes(id));

export const STUDENT_PLANNERS = {
  setModuleCompletion: definePlanner(listModules, ({ id, completedAt }) => ({
    courseId,
    moduleId: id,
    completedAt: completedAt ? null : new Date().toISOString(),
  })),

  saveCheckboxState: definePlanner(listMaterials, ({ id, title }, { state, index }) => {
    const itemKey = `${id}-${index % 2}`;
    const isChecked = !state.checkboxStates.find((saved) => saved.itemKey === itemKey)?.isChecked;
    return {
      resource: 'materials',
      courseId,
      title,
      state: { documentId: id, itemKey, isChecked },
    };
  }),

  createNote: definePlanner(listMaterials, (material, { id, text }) => ({
    id,
    courseId,
    materialId: material.id,
    materialTitle: material.title,
    body: text,
  })),
  updateNote: definePlanner(listNotes, (note, { text }) => ({
    id: note.id,
    ...buildFieldEdit(note, { body: text }),
  })),
  deleteNote: definePlanner(listNotes, ({ id, body }) => ({ id, expectedValues: { body } })),

  createProject: definePlanner(listPortfolio, (_portfolio, { id, text }) => ({
    id,
    title: text,
    discipline: 'fashion',
    description: null,
  })),
  updateProject: definePlanner(listProjects, (project, { text, index }) => ({
    id: project.id,
    ...buildFieldEdit(project, index % 2 ? { title: text } : { description: text }),
  })),
  deleteProject: definePlanner(listProjects, ({ id, items }) => ({
    id,
    expectedChildIds: listIds(items),
  })),

  createWorkItem: definePlanner(listProjects, async (project, { id, enqueueFile }) => {
    const order = getNextOrder(project.items);
    return {
      item: { id, projectId: project.id, fileKey: await enqueueFile(), caption: null, order },
    };
  }),
  setWorkItemCaption: definePlanner(listWorkItems, (item, { text }) => ({
    id: item.id,
    projectId: item.projectId,
    ...buildFieldEdit(item, { caption: text }),
  })),
  replaceWorkItemFile: definePlanner(listWorkItems, async (item, { enqueueFile }) => {
    const file = { fileKey: await enqueueFile() };
    const { id, projectId, fileKey } = item;
    return { id, projectId, file, previousFile: { fileKey }, ...buildFieldEdit(item, file) };
  }),
  reorderWorkItems: definePlanner(listProjects, ({ id, items }) => ({
    projectId: id,
    itemIds: listIds(items).reverse(),
  })),
  deleteWorkItem: definePlanner(listWorkItems, ({ id, projectId }) => ({ id, projectId })),

  addPortfolioItem: definePlanner(listUnselectedItems, ({ id }) => ({ itemId: id })),
  removePortfolioItem: definePlanner(listPortfolioItems, ({ id }) => ({ itemId: id })),
  reorderPortfolioItems: definePlanner(listPortfolio, (_portfolio, { state }) => ({
    itemIds: listIds(listPortfolioItems(state)).reverse(),
  })),
  updatePortfolioItem: definePlanner(listPortfolioItems, ({ id }, { state }) => {
    const settings = getItemSettings(state.portfolio, id);
    const sectionId = listSections(state).at(-1)?.id ?? null;
    const edit = buildFieldEdit(settings, { sectionId, hasOwnPage: !settings.hasOwnPage });
    return { itemId: id, ...edit };
  }),
  createPortfolioSection: definePlanner(listPortfolio, (_portfolio, { id, text }) => ({
    id,
    title: text,
    description: null,
  })),
  updatePortfolioSection: definePlanner(listSections, (section, { text }) => ({
    id: section.id,
    title: text,
    ...buildFieldEdit(section, { title: text }),
  })),
  deletePortfolioSection: definePlanner(listSections, ({ id, title }) => ({
    id,
    title,
    expectedValues: { title },
  })),
  reorderPortfolioSections: definePlanner(listPortfolio, ({ sections }) => ({
    ids: listIds(sections).reverse(),
  })),
  updatePortfolioDesign: definePlanner(listPortfolio, (portfolio, { index }) =>
    buildFieldEdit(portfolio, { theme: index % 2 ? 'studio' : 'gallery' }),
  ),
  updatePortfolioDetails: definePlanner(listPortfolio, (portfolio, { text, index }) =>
    buildFieldEdit(portfolio, index % 2 ? { title: text } : { bio: text }),
  ),
  setPortfolioVisibility: definePlanner(listPortfolio, (portfolio) =>
    buildFieldEdit(portfolio, {
      visibility: portfolio.visibility === 'private' ? 'institute' : 'private',
    }),
  ),
};
