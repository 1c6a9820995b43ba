import { t } from 'i18next';
import type { Material, MaterialType } from '@/services/generated/api';
import { joinDetails } from './join-details';
import { estimateReadingMinutes } from './reading-time';

export function getMaterialKind({ type, fileKey }: Material): MaterialType | 'youtube' {
  return type === 'video' && !fileKey ? 'youtube' : type;
}

function describeContent(material: Material): string | null {
  const { type, pageCount, durationSeconds, body, url } = material;
  if (pageCount) return t('learning.pageCount', { count: pageCount });
  if (durationSeconds) return t('learning.minutes', { count: Math.ceil(durationSeconds / 60) });
  if (body) return t('learning.minutes', { count: estimateReadingMinutes(body) });
  return type === 'link' && url ? new URL(url).hostname.replace(/^www\./, '') : null;
}

/** The kind of `material` and its length or host: "PDF · 48 pages", "Link · vam.ac.uk". */
export function describeMaterial(material: Material): string {
  return joinDetails([
    t(`learning.materialKind.${getMaterialKind(material)}`),
    describeContent(material),
  ]);
}
