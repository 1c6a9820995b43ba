import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

/** Refetches the queries in use, for a test that is not about what triggers the refresh. */
export function refreshQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  return act(() => client.invalidateQueries());
}
