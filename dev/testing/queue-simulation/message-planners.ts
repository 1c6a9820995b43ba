import { getQuestionReference } from '@/queries/questions/questions.mutations';
import { buildComment } from '@/queries/submissions/build-comment';
import { getLastMessage } from '@server/features/questions/questions.rules';
import { QUESTION_DEFAULTS } from '../../fakes/api/resources/questions';
import { buildFieldEdit, definePlanner, listIds } from './planned-edit';
import { COURSE_ID as courseId } from './server';
import { listMaterials, listNotifications } from './state';

const listCourse = ({ content }) => [content.course];
const listAnnouncements = ({ announcements }) => announcements;
const listQuestions = ({ questions }) => questions;

function createReplyPlanners(role) {
  const listOwnReplies = ({ questions }) =>
    questions.flatMap((question) =>
      question.comments
        .filter(({ authorRole }) => authorRole === role)
        .map(({ id, body }) => ({ ...getQuestionReference(question), id, body })),
    );
  return {
    createQuestionReply: definePlanner(listQuestions, (question, { id, text }) => ({
      ...getQuestionReference(question),
      comment: buildComment({ id: role, role }, { id, questionId: question.id, body: text }),
    })),
    updateQuestionReply: definePlanner(listOwnReplies, ({ body, ...reply }, { text }) => ({
      ...reply,
      ...buildFieldEdit({ body }, { body: text }),
    })),
    deleteQuestionReply: definePlanner(listOwnReplies, ({ body, ...reply }) => ({
      ...reply,
      expectedValues: { body },
    })),
  };
}

export const STUDENT_MESSAGE_PLANNERS = {
  ...createReplyPlanners('student'),
  createQuestion: definePlanner(listMaterials, (material, { id, text }) => ({
    ...QUESTION_DEFAULTS,
    id,
    courseId,
    materialId: material.id,
    materialTitle: material.title,
    body: text,
    comments: [],
  })),
  deleteQuestion: definePlanner(listQuestions, (question) => ({
    ...getQuestionReference(question),
    expectedChildIds: listIds(question.comments),
  })),

  markAnnouncementSeen: definePlanner(listAnnouncements, ({ id, version }) => ({ id, version })),
  markNotificationsRead: definePlanner(listNotifications, ({ id }) => ({
    ids: [id],
    readAt: new Date().toISOString(),
  })),
};

export const STAFF_MESSAGE_PLANNERS = {
  ...createReplyPlanners('staff'),
  shareQuestion: definePlanner(listQuestions, (question) => ({
    ...getQuestionReference(question),
    isShared: !question.isShared,
    sharedCommentIds: question.isShared ? [] : listIds(question.comments),
  })),
  resolveQuestion: definePlanner(listQuestions, (question) => ({
    ...getQuestionReference(question),
    resolvedMessageId: question.resolvedMessageId ? null : getLastMessage(question).id,
  })),

  createAnnouncement: definePlanner(listCourse, (_course, { id, text }) => ({
    id,
    courseId,
    body: text,
    version: 1,
    seenCount: 0,
  })),
  updateAnnouncement: definePlanner(listAnnouncements, (announcement, { text }) => ({
    id: announcement.id,
    courseId,
    ...buildFieldEdit(announcement, { body: text }),
  })),
  deleteAnnouncement: definePlanner(listAnnouncements, ({ id, body }) => ({
    id,
    courseId,
    expectedValues: { body },
  })),
};
