import { t } from 'i18next';
import { clamp } from 'es-toolkit/math/clamp';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { joinDetails } from '@/lib/join-details';
import type { Material, MaterialPosition, MaterialType } from '@/services/generated/api';
import type { MaterialLength } from './material-position';
import { convertWordsToMinutes, countWords } from './reading-time';

export function getMaterialKind({ type, fileKey }: Material): MaterialType | 'youtube' {
  return type === 'video' && !fileKey ? 'youtube' : type;
}

function describeContent(material: Material): string | null {
  const { type, pageCount, durationSeconds, body, url } = material;
  if (pageCount) return t('learning.pageCount', { count: pageCount });
  if (durationSeconds) return t('learning.minutes', { count: Math.ceil(durationSeconds / 60) });
  if (type === 'text') {
    const wordCount = body ? countWords(body) : (material.wordCount ?? 0);
    return t('learning.minutes', { count: convertWordsToMinutes(wordCount) });
  }
  return type === 'link' && url ? new URL(url).hostname.replace(/^www\./, '') : null;
}

/** "page 12 of 48", "7 min left", "40% read". */
export function describePosition(
  { type, pageCount, durationSeconds }: MaterialLength,
  position: number,
): string {
  if (pageCount) {
    const pageNumber = clamp(Math.floor(position), 1, pageCount);
    return t('learning.position.page', { pageNumber, pageCount });
  }
  if (durationSeconds) {
    const minutes = Math.max(Math.round((durationSeconds - position) / 60), 1);
    return t('learning.position.minutesLeft', { minutes });
  }
  if (type === 'video') return t('learning.position.time', { time: formatPlaybackTime(position) });
  const percent = Math.min(Math.floor(position * 100), 100);
  return percent > 0 ? t('learning.position.percent', { percent }) : t('learning.position.started');
}

function describeProgress(material: Material, { position, isFinished }: MaterialPosition): string {
  if (!isFinished) return describePosition(material, position);
  return t(material.type === 'link' ? 'learning.position.visited' : 'learning.position.finished');
}

/** The kind of `material`, then its length or host, or the student's progress once it is opened. */
export function describeMaterial(material: Material, savedPosition?: MaterialPosition): string {
  return joinDetails([
    t(`learning.materialKind.${getMaterialKind(material)}`),
    savedPosition ? describeProgress(material, savedPosition) : describeContent(material),
  ]);
}
