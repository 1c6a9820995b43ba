import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the open PDF, and sends `event` as its viewer page. */
export async function sendPdfEvent(event) {
  await screen.findByText(/^Text of page/);
  await act(async () => fireEvent(screen.getByTestId('pdf-host'), 'event', event));
}

/** Reports each of `pageNumbers` in turn as the open PDF's current page. */
export async function sendPageChanges(...pageNumbers) {
  for (const pageNumber of pageNumbers) await sendPdfEvent({ type: 'pageChanged', pageNumber });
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
