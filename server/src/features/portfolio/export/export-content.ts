import { ApiError } from '../../../http/api-error.ts';
import type { User } from '../../users/users.schemas.ts';
import { PORTFOLIO_LIMITS } from '../portfolio.rules.ts';
import type { UnprintableText } from '../portfolio.schemas.ts';
import { findUnprintableCharacters } from './printable-text.ts';

export interface ExportItem {
  path: string;
  mime: string;
  caption: string | null;
  /** Null for an image. */
  pageCount: number | null;
}

export interface ExportContent extends Pick<User, 'fullName' | 'programmeInterest'> {
  title: string;
  bio: string | null;
  year: number;
  items: ExportItem[];
}

export interface ExportTask {
  content: ExportContent;
  outputPath: string;
}

export function countWorkPages(items: ExportItem[]): number {
  return items.reduce((sum, item) => sum + (item.pageCount ?? 1), 0);
}

export function findUnprintableTexts(content: ExportContent): UnprintableText[] {
  const coverTexts = (['fullName', 'title', 'bio'] as const).map((field) => ({
    field,
    characters: findUnprintableCharacters(content[field] ?? ''),
  }));
  const captions = content.items.map(({ caption }, itemIndex) => ({
    field: 'caption' as const,
    itemIndex,
    characters: findUnprintableCharacters(caption ?? ''),
  }));
  return [...coverTexts, ...captions].filter(({ characters }) => characters !== '');
}

export function assertExportable(content: ExportContent): void {
  const pageCount = countWorkPages(content.items);
  const { max } = PORTFOLIO_LIMITS.exportPageCount;
  if (pageCount === 0) throw new ApiError('portfolio_empty', 'portfolio has no items');
  if (pageCount > max) {
    throw new ApiError('portfolio_too_long', `pageCount ${pageCount} exceeds ${max}`);
  }

  const descriptions = findUnprintableTexts(content).map(({ field, itemIndex, characters }) => {
    const path = itemIndex === undefined ? field : `items[${itemIndex}].${field}`;
    return `"${characters}" in ${path}`;
  });
  if (descriptions.length > 0) {
    throw new ApiError('text_unprintable', `no font has ${descriptions.join(', ')}`);
  }
}
