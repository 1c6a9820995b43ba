import { AppError } from '@/lib/app-error';
import { getRecoveryDelayMs } from './background-fetching';

const buildDroppedQuery = () => ({
  state: { error: new AppError('unreachable', 'connection closed'), errorUpdateCount: 10 },
});

it('returns different delays for two queries that failed together', () => {
  expect(getRecoveryDelayMs(buildDroppedQuery())).not.toBe(getRecoveryDelayMs(buildDroppedQuery()));
});

it('returns the same delay for one failure', () => {
  const query = buildDroppedQuery();

  expect(getRecoveryDelayMs(query)).toBe(getRecoveryDelayMs(query));
});
