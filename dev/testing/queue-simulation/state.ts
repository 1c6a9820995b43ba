import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';
import { STAFF_COURSES_KEY } from '@/features/course-editor/queries/staff-courses';
import {
  getSentAnnouncementsKey,
  RECEIVED_ANNOUNCEMENTS_KEY,
} from '@/queries/announcements/announcements';
import { CHECKBOX_STATES_KEY } from '@/queries/checklists/checklists';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { fetchCourseContent } from '@/queries/courses/fetch-course-content';
import { getRosterKey } from '@/queries/enrollments/roster';
import { NOTES_KEY } from '@/queries/notes/notes';
import { NOTIFICATIONS_KEY } from '@/queries/notifications/notifications';
import { PORTFOLIO_KEY } from '@/queries/portfolio/portfolio';
import { PROJECTS_KEY } from '@/queries/projects/projects-key';
import { QUESTION_LIST_KEY } from '@/queries/questions/questions';
import { getStudentSubmissionsKey } from '@/queries/submissions/submissions';
import { readData } from '@/services/api-client';
import {
  getItemSettings,
  groupItemsBySection,
  selectItems,
} from '@server/features/portfolio/portfolio.rules';
import { COURSE_ID, createServer } from './server';

const COMPARED_FIELDS = [
  ...['title', 'description', 'summary', 'body', 'url', 'fileKey', 'coverKey', 'caption', 'bio'],
  ...['label', 'remarks', 'seatLimit', 'visibility', 'completedAt', 'theme', 'hasOwnPage'],
  ...['note', 'grade', 'isReturned', 'isShared', 'sharedCommentIds', 'resolvedMessageId'],
  ...['seenCount', 'isRead', 'itemKey', 'isChecked'],
];

function defineQuery(name, queryKey, path, convertData = (data) => data) {
  return { name, queryKey, fetchData: async (api) => convertData(await readData(api.GET(path))) };
}

const getItems = ({ items }) => items;
const createPagedData = (page) => ({ pages: [page] });
const defineContentQuery = (courseId) => ({
  name: 'content',
  queryKey: getCourseContentKey(courseId),
  fetchData: (api) => fetchCourseContent(api, courseId),
});

const SUBMISSIONS_QUERY = defineQuery(
  'submissions',
  getStudentSubmissionsKey('student'),
  '/submissions',
  getItems,
);

const QUESTIONS_QUERY = defineQuery('questions', QUESTION_LIST_KEY, '/questions', getItems);

/** A user's state is an object with the data of each of their queries under its `name`. */
export const QUERIES_BY_ROLE = {
  staff: [
    defineContentQuery(COURSE_ID),
    SUBMISSIONS_QUERY,
    QUESTIONS_QUERY,
    defineQuery('courses', STAFF_COURSES_KEY, '/courses?visibility=all', getItems),
    defineQuery('roster', getRosterKey(COURSE_ID), `/courses/${COURSE_ID}/roster`, createPagedData),
    defineQuery(
      'announcements',
      getSentAnnouncementsKey(COURSE_ID),
      `/courses/${COURSE_ID}/announcements`,
      getItems,
    ),
  ],
  student: [
    defineContentQuery(COURSE_ID),
    SUBMISSIONS_QUERY,
    QUESTIONS_QUERY,
    defineQuery('notes', NOTES_KEY, '/notes', getItems),
    defineQuery('projects', PROJECTS_KEY, '/projects', getItems),
    defineQuery('portfolio', PORTFOLIO_KEY, '/portfolio'),
    defineQuery('announcements', RECEIVED_ANNOUNCEMENTS_KEY, '/announcements', getItems),
    defineQuery('notifications', NOTIFICATIONS_KEY, '/notifications', createPagedData),
    defineQuery('checkboxStates', CHECKBOX_STATES_KEY, '/checkbox-states', getItems),
  ],
};

export async function fetchState(client, role) {
  const state = {};
  for (const { name, fetchData } of QUERIES_BY_ROLE[role]) state[name] = await fetchData(client);
  return state;
}

export const fetchInitialState = memoize((role) =>
  fetchState(createServer().createOnlineClient(role), role),
);

export const listMaterials = ({ content }) => content.modules.flatMap(({ materials }) => materials);
export const listNotifications = ({ notifications }) => notifications.pages[0].items;
export const listWorkItems = ({ projects }) => projects.flatMap(getItems);
export const listPortfolioItems = (state) =>
  selectItems(listWorkItems(state), state.portfolio.itemIds);
export const listGrades = ({ roster }) => roster.pages[0].items[0].grades;

const describeRecord = (record) => JSON.stringify(record, COMPARED_FIELDS);
const sortById = (records) => records.toSorted((first, second) => (first.id < second.id ? -1 : 1));

function listContentRecords({ course, modules, milestones }) {
  const findModule = (moduleId) => modules.find(({ id }) => id === moduleId) ?? [];
  return [
    course,
    ...modules.flatMap((module) => [module, ...module.materials]),
    ...milestones.flatMap((milestone) => [milestone, findModule(milestone.moduleId)]),
  ];
}

function listPortfolioRecords(portfolio) {
  return groupItemsBySection(portfolio).flatMap(({ section, items }) => [
    section,
    ...items.map((item) => ({ ...item, ...getItemSettings(portfolio, item.id) })),
  ]);
}

function listSubmissionRecords({ items, comments, returnedAt, ...submission }) {
  return [{ ...submission, isReturned: returnedAt !== null }, ...items, ...comments];
}

/** Returns one line for each record, in the order of its list if the user can choose that order. */
export function describeState(state) {
  const records = state.portfolio
    ? [
        ...sortById(state.notes),
        ...sortBy(state.checkboxStates, ['itemKey']),
        ...sortById(listNotifications(state)).map(({ readAt }) => ({ isRead: readAt !== null })),
        ...sortById(state.projects).flatMap((project) => [project, ...project.items]),
        state.portfolio,
        ...listPortfolioRecords({ ...state.portfolio, items: listPortfolioItems(state) }),
      ]
    : sortById(listGrades(state));
  const submissionRecords = state.submissions.flatMap(listSubmissionRecords);
  return [
    ...listContentRecords(state.content),
    ...records,
    ...submissionRecords,
    ...state.announcements,
    ...sortById(state.questions).flatMap((question) => [question, ...question.comments]),
  ].map(describeRecord);
}

/** Describes the content of the course's copies, which only the server has. */
export async function describeCopies(server) {
  const client = server.createOnlineClient('staff');
  const copies = sortById(server.api.database.courses.listRows({ published: false }));
  const contents = await Promise.all(
    copies.map(({ id }) => defineContentQuery(id).fetchData(client)),
  );
  return contents.flatMap(listContentRecords).map(describeRecord);
}
