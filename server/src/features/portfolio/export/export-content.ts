import { eq } from 'drizzle-orm';
import { files } from '../../../db/schema/files.ts';
import { portfolios } from '../../../db/schema/portfolios.ts';
import { users } from '../../../db/schema/users.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/api-error.ts';
import { workItemColumns } from '../../projects/work-items.columns.ts';
import type { WorkItem } from '../../projects/work-items.schemas.ts';
import type { LayoutContent } from '../layout/layout.rules.ts';
import { buildItemsColumn, layoutColumns } from '../portfolio.columns.ts';
import { PORTFOLIO_LIMITS } from '../portfolio.rules.ts';
import type { UnprintableText } from '../portfolio.schemas.ts';
import { findUnprintableCharacters } from './printable-text.ts';

interface ExportContent extends LayoutContent {
  items: (WorkItem & { storageId: string })[];
}

/** Undefined if the student has never opened their portfolio. */
export async function getExportContent(
  { database, clock }: Dependencies,
  ownerId: string,
): Promise<ExportContent | undefined> {
  const [portfolio] = await database
    .select({
      ...layoutColumns,
      fullName: users.fullName,
      programmeInterest: users.programmeInterest,
      items: buildItemsColumn({ ...workItemColumns, storageId: files.storageId }),
    })
    .from(portfolios)
    .innerJoin(users, eq(users.id, portfolios.ownerId))
    .where(eq(portfolios.ownerId, ownerId));
  return portfolio && { ...portfolio, year: clock.now().getUTCFullYear() };
}

export function findUnprintableTexts(content: ExportContent | undefined): UnprintableText[] {
  if (!content) return [];
  const { fullName, title, bio, contactEmail, sections, items } = content;
  const sectionTexts = sections.flatMap((section) => [section.title, section.description]);
  const texts = [
    { field: 'fullName', text: fullName },
    { field: 'title', text: title },
    { field: 'bio', text: bio },
    { field: 'contact', text: contactEmail },
    { field: 'section', text: sectionTexts.join(' ') },
    ...items.map(
      ({ caption }, itemIndex) => ({ field: 'caption', itemIndex, text: caption }) as const,
    ),
  ] as const;
  return texts
    .map(({ text, ...location }) => ({
      ...location,
      characters: findUnprintableCharacters(text ?? ''),
    }))
    .filter(({ characters }) => characters !== '');
}

export function assertExportable(content: ExportContent | undefined): asserts content {
  if (!content?.items.length) throw new ApiError('portfolio_empty', 'portfolio has no items');

  const imageCount = content.itemSettings.flatMap(({ pageNumbers }) => pageNumbers).length;
  const { max } = PORTFOLIO_LIMITS.exportImageCount;
  if (imageCount > max) {
    throw new ApiError('portfolio_too_long', `imageCount ${imageCount} exceeds ${max}`);
  }

  const descriptions = findUnprintableTexts(content).map(({ field, itemIndex, characters }) => {
    const path = itemIndex === undefined ? field : `items[${itemIndex}].${field}`;
    return `"${characters}" in ${path}`;
  });
  if (descriptions.length > 0) {
    throw new ApiError('text_unprintable', `no font has ${descriptions.join(', ')}`);
  }
}
