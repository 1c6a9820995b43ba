import { z } from 'zod';
import {
  createIdListSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { createPageSchema, cursorTimestampSchema, pageQuerySchema } from '../../http/pagination.ts';
import { workItemSchema } from '../projects/work-items.schemas.ts';
import { searchQuerySchema } from '../search/search.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';
import { PORTFOLIO_LIMITS, PORTFOLIO_VISIBILITIES } from './portfolio.rules.ts';

const visibilitySchema = z.enum(PORTFOLIO_VISIBILITIES).meta({ id: 'PortfolioVisibility' });

export const portfolioSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    title: z.string(),
    bio: z.string().nullable(),
    visibility: visibilitySchema,
    updatedAt: timestampSchema,
    itemIds: z.array(idSchema),
    items: z.array(workItemSchema).meta({ description: 'In the order of itemIds' }),
  })
  .meta({ id: 'Portfolio' });

export const updatePortfolioSchema = z
  .object({
    title: createLineSchema(PORTFOLIO_LIMITS.title),
    bio: createOptionalTextSchema(PORTFOLIO_LIMITS.bio),
    visibility: visibilitySchema,
    itemIds: createIdListSchema(PORTFOLIO_LIMITS.itemCount.max).meta({
      description: "Replaces the list. An id that is not of the student's work items is ignored.",
    }),
  })
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdatePortfolioRequest' });

export const addPortfolioItemsSchema = z
  .object({
    itemIds: createIdListSchema(PORTFOLIO_LIMITS.itemCount.max).meta({
      description:
        "An id that is already listed, or is not of the student's work items, is ignored.",
    }),
  })
  .meta({ id: 'AddPortfolioItemsRequest' });

const sharedItemSchema = workItemSchema
  .omit({ projectId: true, order: true })
  .meta({ id: 'SharedItem' });

const ownerSchema = userSchema
  .pick({ fullName: true, photoKey: true, programmeInterest: true })
  .meta({ id: 'PortfolioOwner' });

export const sharedPortfolioSchema = portfolioSchema
  .extend({ owner: ownerSchema, items: z.array(sharedItemSchema) })
  .meta({ id: 'SharedPortfolio' });

const portfolioSummarySchema = sharedPortfolioSchema
  .omit({ items: true })
  .extend({ previewItems: z.array(sharedItemSchema).meta({ description: 'The first 3 items' }) })
  .meta({ id: 'PortfolioSummary' });

export const portfolioPageSchema = createPageSchema(portfolioSummarySchema).meta({
  id: 'PortfolioPage',
});

export const portfolioQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.meta({ description: "Words of the owner's name or email" }),
});

export const portfolioSortKeySchema = z.tuple([cursorTimestampSchema, idSchema]);

export const ownerParamsSchema = z.object({ ownerId: idSchema });

const unprintableTextSchema = z
  .object({
    field: z.enum(['fullName', 'title', 'bio', 'caption']),
    itemIndex: z.int().optional().meta({ description: "The index of a caption's item" }),
    characters: z.string().meta({ description: 'Each character that no font has, once' }),
  })
  .meta({ id: 'UnprintableText' });

export const unprintableTextListSchema = z.object({ items: z.array(unprintableTextSchema) });

export type Portfolio = z.infer<typeof portfolioSchema>;
export type UpdatePortfolioRequest = z.infer<typeof updatePortfolioSchema>;
export type SharedPortfolio = z.infer<typeof sharedPortfolioSchema>;
export type PortfolioSummary = z.infer<typeof portfolioSummarySchema>;
export type PortfolioQuery = z.infer<typeof portfolioQuerySchema>;
export type UnprintableText = z.infer<typeof unprintableTextSchema>;
