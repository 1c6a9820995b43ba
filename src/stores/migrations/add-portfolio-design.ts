import { defineQueryMigration } from './migration';

/** Release 1.1.0 saved a portfolio without a design, contact details or sections. */
export const addPortfolioDesign = defineQueryMigration<object>('portfolio', (portfolio) => ({
  theme: 'editorial',
  orientation: 'landscape',
  coverItemId: null,
  contactEmail: null,
  contactPhone: null,
  contactUrl: null,
  sections: [],
  itemSettings: [],
  ...portfolio,
}));
