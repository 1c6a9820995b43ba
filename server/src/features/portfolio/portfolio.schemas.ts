import { z } from 'zod';
import {
  createIdListSchema,
  createListSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { normalizeLinkUrl } from '../materials/links.rules.ts';
import { workItemSchema } from '../projects/work-items.schemas.ts';
import { searchQuerySchema } from '../search/search.schemas.ts';
import { emailSchema, phoneSchema, userSchema } from '../users/users.schemas.ts';
import {
  EXPORT_QUALITIES,
  PORTFOLIO_LIMITS,
  PORTFOLIO_ORIENTATIONS,
  PORTFOLIO_THEMES,
  PORTFOLIO_VISIBILITIES,
} from './portfolio.rules.ts';
import { sectionSchema } from './sections.schemas.ts';

const visibilitySchema = z.enum(PORTFOLIO_VISIBILITIES).meta({ id: 'PortfolioVisibility' });
const themeSchema = z.enum(PORTFOLIO_THEMES).meta({ id: 'PortfolioTheme' });
const orientationSchema = z.enum(PORTFOLIO_ORIENTATIONS).meta({ id: 'PortfolioOrientation' });

export const itemSettingsSchema = z
  .object({
    id: idSchema.meta({ description: "The work item's id" }),
    sectionId: idSchema.nullable(),
    hasOwnPage: z.boolean(),
    pageNumbers: z.array(z.int()).meta({ description: 'The chosen pages of a PDF, from 1' }),
  })
  .meta({ id: 'PortfolioItemSettings' });

export const portfolioSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    title: z.string(),
    bio: z.string().nullable(),
    visibility: visibilitySchema,
    theme: themeSchema,
    orientation: orientationSchema,
    coverItemId: idSchema
      .nullable()
      .meta({ description: 'Unless it is in itemIds, the first item is the cover' }),
    contactEmail: z.string().nullable(),
    contactPhone: z.string().nullable(),
    contactUrl: z.string().nullable(),
    updatedAt: timestampSchema,
    sections: z.array(sectionSchema),
    itemSettings: z.array(itemSettingsSchema),
    itemIds: z.array(idSchema),
    items: z.array(workItemSchema).meta({ description: 'In the order of itemIds' }),
  })
  .meta({ id: 'Portfolio' });

const contactUrlSchema = createTextSchema(PORTFOLIO_LIMITS.contactUrl)
  .refine((url) => normalizeLinkUrl(url) !== null, 'expected an http or https URL')
  .overwrite((url) => normalizeLinkUrl(url) ?? url);

export const updatePortfolioSchema = z
  .object({
    title: createLineSchema(PORTFOLIO_LIMITS.title),
    bio: createOptionalTextSchema(PORTFOLIO_LIMITS.bio),
    visibility: visibilitySchema,
    theme: themeSchema,
    orientation: orientationSchema,
    coverItemId: idSchema.nullable(),
    contactEmail: emailSchema.nullable(),
    contactPhone: phoneSchema,
    contactUrl: contactUrlSchema.nullable(),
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

export const updateItemSettingsSchema = z
  .object({
    sectionId: idSchema.nullable(),
    hasOwnPage: z.boolean(),
    pageNumbers: createListSchema(z.int().min(1), PORTFOLIO_LIMITS.pageNumberCount).overwrite(
      (pageNumbers) => [...new Set(pageNumbers)].sort((first, second) => first - second),
    ),
  })
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdatePortfolioItemRequest' });

export const exportQuerySchema = z.object({ quality: z.enum(EXPORT_QUALITIES).default('print') });

export const filePageParamsSchema = z.object({
  key: idSchema,
  pageNumber: z.coerce.number().int().min(1),
});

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
  .omit({ items: true, itemSettings: true, sections: true })
  .extend({ previewItems: z.array(sharedItemSchema).meta({ description: 'The first 3 items' }) })
  .meta({ id: 'PortfolioSummary' });

export const portfolioPageSchema = createPageSchema(portfolioSummarySchema).meta({
  id: 'PortfolioPage',
});

export const portfolioQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.meta({ description: "Words of the owner's name or email" }),
});

export const ownerParamsSchema = z.object({ ownerId: idSchema });

const unprintableTextSchema = z
  .object({
    field: z.enum(['fullName', 'title', 'bio', 'caption', 'contact', 'section']),
    itemIndex: z.int().optional().meta({ description: "The index of a caption's item" }),
    characters: z.string().meta({ description: 'Each character that no font has, once' }),
  })
  .meta({ id: 'UnprintableText' });

export const unprintableTextListSchema = z.object({ items: z.array(unprintableTextSchema) });

export type Portfolio = z.infer<typeof portfolioSchema>;
export type UpdatePortfolioRequest = z.infer<typeof updatePortfolioSchema>;
export type UpdatePortfolioItemRequest = z.infer<typeof updateItemSettingsSchema>;
export type SharedPortfolio = z.infer<typeof sharedPortfolioSchema>;
export type PortfolioSummary = z.infer<typeof portfolioSummarySchema>;
export type PortfolioQuery = z.infer<typeof portfolioQuerySchema>;
export type UnprintableText = z.infer<typeof unprintableTextSchema>;
