import { z } from 'zod';
import { createLineSchema } from '../../http/line.schemas.ts';
import { CHAPTER_LIMITS, sortChapters, type Chapter } from './chapters.rules.ts';

const { count, startSeconds, title } = CHAPTER_LIMITS;

export const chapterSchema = z
  .object({ startSeconds: z.int(), title: z.string() })
  .meta({ id: 'Chapter' });

function hasUniqueStarts(chapters: Chapter[]): boolean {
  return new Set(chapters.map((chapter) => chapter.startSeconds)).size === chapters.length;
}

export const chaptersRequestSchema = z
  .array(
    z.object({
      startSeconds: z.int().min(startSeconds.min).max(startSeconds.max),
      title: createLineSchema(title),
    }),
  )
  .min(1)
  .max(count.max)
  .refine(hasUniqueStarts, 'startSeconds must be unique')
  .overwrite(sortChapters);
