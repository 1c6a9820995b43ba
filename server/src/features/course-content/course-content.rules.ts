export const MAX_LESSON_BATCH_SIZE = 30;
