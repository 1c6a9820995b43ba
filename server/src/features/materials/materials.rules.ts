import type { FieldErrors } from '../../http/error.rules.ts';
import { parseYouTubeUrl } from './links.rules.ts';
import { extractImageKeys } from './markdown.rules.ts';

export const MATERIAL_TYPES = ['pdf', 'video', 'link', 'text'] as const;

export const MATERIAL_LIMITS = {
  title: { min: 1, max: 120 },
  url: { min: 1, max: 2000 },
  body: { min: 1, max: 100_000 },
} as const;

/** The values of a material that has no stored file. */
export const EMPTY_FILE_PROPERTIES = {
  sizeBytes: null,
  md5: null,
  mime: null,
  width: null,
  height: null,
  pageCount: null,
  durationSeconds: null,
};

const SOURCE_FIELDS = ['fileKey', 'url', 'body'] as const;

type MaterialType = (typeof MATERIAL_TYPES)[number];
type SourceField = (typeof SOURCE_FIELDS)[number];
export type MaterialSource = Record<SourceField, string | null>;

const SOURCE_FIELDS_BY_TYPE: Record<MaterialType, [SourceField, ...SourceField[]]> = {
  pdf: ['fileKey'],
  video: ['fileKey', 'url'],
  link: ['url'],
  text: ['body'],
};

/** Sorted, so that concurrent transactions lock the files in the same order. */
export function getSourceFileKeys({ fileKey, body }: Partial<MaterialSource>): string[] {
  return fileKey ? [fileKey] : extractImageKeys(body ?? '').sort();
}

/** A material has one source, so a new one replaces the current one, whichever field held it. */
export function mergeMaterialSource(
  current: MaterialSource,
  changes: Partial<MaterialSource>,
): MaterialSource {
  const hasNewSource = SOURCE_FIELDS.some((field) => changes[field]);
  const source = hasNewSource ? changes : { ...current, ...changes };
  return { fileKey: source.fileKey ?? null, url: source.url ?? null, body: source.body ?? null };
}

/** Returns why `source` does not fit a material of `type`, or null when it does. */
export function findMaterialSourceError(
  type: MaterialType,
  source: Partial<MaterialSource>,
): { message: string; fieldErrors: FieldErrors } | null {
  const allowedFields = SOURCE_FIELDS_BY_TYPE[type];
  const sourceField = allowedFields.find((field) => source[field]);
  if (!sourceField) {
    const message = `type ${type} requires ${allowedFields.join(' or ')}`;
    return { message, fieldErrors: { [allowedFields[0]]: 'required' } };
  }
  const extraField = SOURCE_FIELDS.find((field) => field !== sourceField && source[field]);
  if (extraField) {
    const message = `${extraField} cannot be combined with ${sourceField}`;
    return { message, fieldErrors: { [extraField]: 'invalid' } };
  }
  if (type === 'video' && source.url && !parseYouTubeUrl(source.url)) {
    return { message: 'url is not a YouTube video URL', fieldErrors: { url: 'invalid' } };
  }
  return null;
}
