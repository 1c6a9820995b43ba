import { fetchAllPages } from './fetch-all-pages';

const PAGES = {
  first: { items: ['bodice'], nextCursor: 'second' },
  second: { items: ['sleeve'], nextCursor: null },
};
const requestPage = async ({ cursor = 'first' }) => ({ data: PAGES[cursor] });

it('returns the items of every page', async () => {
  expect(await fetchAllPages(requestPage)).toEqual(['bodice', 'sleeve']);
});

it('reports the items so far while more pages remain', async () => {
  const onProgress = jest.fn();

  await fetchAllPages(requestPage, onProgress);

  expect(onProgress.mock.calls).toEqual([[['bodice']]]);
});
