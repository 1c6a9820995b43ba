import { act, fireEvent, screen } from '@testing-library/react-native';

/** Reports each of `pageNumbers` in turn as the open PDF's current page. */
export async function sendPageChanges(...pageNumbers) {
  await screen.findByText(/^Text of page/);
  for (const pageNumber of pageNumbers) {
    const event = { type: 'pageChanged', pageNumber };
    await act(async () => fireEvent(screen.getByTestId('pdf-host'), 'event', event));
  }
}

/** Loads the open video with a duration of 300 seconds, and reports `seconds` as its time. */
export async function playVideoTo(seconds) {
  const host = await screen.findByTestId('video-host', { includeHiddenElements: true });
  fireEvent(host, 'load', 300);
  fireEvent(host, 'timeUpdate', seconds);
}

export function listSentPositions(api) {
  return api.listRequests('PUT /materials/{id}/position').map(({ body }) => body.position);
}
