import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../../http/common.schemas.ts';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { createLineSchema } from '../../http/line.schemas.ts';
import { PORTFOLIO_LIMITS } from './portfolio.rules.ts';

export const sectionSchema = z
  .object({ id: idSchema, title: z.string(), description: z.string().nullable() })
  .meta({ id: 'PortfolioSection' });

const sectionFieldsSchema = z.object({
  title: createLineSchema(PORTFOLIO_LIMITS.sectionTitle),
  description: createOptionalTextSchema(PORTFOLIO_LIMITS.sectionDescription),
});

export const createSectionSchema = sectionFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreatePortfolioSectionRequest' });

export const updateSectionSchema = sectionFieldsSchema
  .partial()
  .extend(expectedValuesShape)
  .meta({ id: 'UpdatePortfolioSectionRequest' });

export type PortfolioSection = z.infer<typeof sectionSchema>;
export type CreateSectionRequest = z.infer<typeof createSectionSchema>;
export type UpdateSectionRequest = z.infer<typeof updateSectionSchema>;
