import { createTextSchema } from '../../http/common.schemas.ts';
import { SEARCH_QUERY_LIMITS } from './search.rules.ts';

export const searchQuerySchema = createTextSchema(SEARCH_QUERY_LIMITS).default('');
