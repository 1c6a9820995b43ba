import { eq, max } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { portfolios, portfolioSections } from '../../db/schema/portfolios.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { reorderSiblings } from '../ordering/reorder-siblings.ts';
import { sectionColumns } from './portfolio.columns.ts';
import { PORTFOLIO_LIMITS } from './portfolio.rules.ts';
import type { Portfolio } from './portfolio.schemas.ts';
import { getPortfolio, lockPortfolio } from './portfolio.service.ts';
import {
  updateSectionSchema,
  type CreateSectionRequest,
  type PortfolioSection,
  type UpdateSectionRequest,
} from './sections.schemas.ts';

function requireSection({ sections }: Portfolio, sectionId: string): PortfolioSection {
  return requireRecord(
    sections.find(({ id }) => id === sectionId),
    'portfolio section',
    sectionId,
  );
}

export async function createSection(
  { database, clock }: Dependencies,
  ownerId: string,
  { id, title, description = null }: CreateSectionRequest,
): Promise<CreateResult<PortfolioSection>> {
  const { record, isCreated } = await createRecordOnce(database, {
    id,
    async findRecord(transaction, sectionId) {
      const [row] = await transaction
        .select({ section: sectionColumns, ownerId: portfolios.ownerId })
        .from(portfolioSections)
        .innerJoin(portfolios, eq(portfolios.id, portfolioSections.portfolioId))
        .where(eq(portfolioSections.id, sectionId));
      return row;
    },
    matchesRequest: (row) => row.ownerId === ownerId,
    async insertRecord(transaction, sectionId) {
      const { id: portfolioId, sections } = await lockPortfolio(transaction, ownerId, clock.now());
      if (sections.length >= PORTFOLIO_LIMITS.sectionCount.max) {
        throw new ApiError('portfolio_full', `portfolio already has ${sections.length} sections`);
      }
      const { lastOrder } = getOnlyRow(
        await transaction
          .select({ lastOrder: max(portfolioSections.order) })
          .from(portfolioSections)
          .where(eq(portfolioSections.portfolioId, portfolioId)),
      );
      const section = { id: sectionId, title, description };
      await transaction
        .insert(portfolioSections)
        .values({ ...section, portfolioId, order: (lastOrder ?? -1) + 1 });
      return { section, ownerId };
    },
  });
  return { record: record.section, isCreated };
}

export function updateSection(
  { database, clock }: Dependencies,
  ownerId: string,
  sectionId: string,
  request: UpdateSectionRequest,
): Promise<PortfolioSection> {
  return database.transaction(async (transaction) => {
    const storedSection = requireSection(
      await lockPortfolio(transaction, ownerId, clock.now()),
      sectionId,
    );
    const section = {
      ...storedSection,
      ...checkExpectedValues(storedSection, request, updateSectionSchema),
    };
    await transaction
      .update(portfolioSections)
      .set(section)
      .where(eq(portfolioSections.id, sectionId));
    return section;
  });
}

/** The section's items stay in the portfolio, without a section. */
export function deleteSection(
  { database, clock }: Dependencies,
  ownerId: string,
  sectionId: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const portfolio = await lockPortfolio(transaction, ownerId, clock.now());
    checkExpectedValues(requireSection(portfolio, sectionId), request, updateSectionSchema);
    await transaction.delete(portfolioSections).where(eq(portfolioSections.id, sectionId));
  });
}

export async function reorderSections(
  dependencies: Dependencies,
  ownerId: string,
  requestedIds: string[],
): Promise<Portfolio> {
  await dependencies.database.transaction(async (transaction) => {
    const { id } = await lockPortfolio(transaction, ownerId, dependencies.clock.now());
    await reorderSiblings(
      transaction,
      portfolioSections,
      eq(portfolioSections.portfolioId, id),
      requestedIds,
    );
  });
  return getPortfolio(dependencies, ownerId);
}
