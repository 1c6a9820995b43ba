import { act } from '@testing-library/react-native';
import { openQueueSession } from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';
import { renderComponent } from '@dev/testing/render-component';
import { usePendingCacheUpdates, useSyncStatus } from './use-mutation-queue';

it.each([
  ['record', () => useSyncStatus('collar')],
  ['query', () => usePendingCacheUpdates(['dashboard'])],
])('does not render again for an edit of another %s', async (_subject, useQueueState) => {
  const { device, session } = await openQueueSession();
  device.setNetwork('offline');
  const Observer = jest.fn(function Observer() {
    useQueueState();
    return null;
  });
  await renderComponent(<Observer />, session);
  Observer.mockClear();

  await act(() => enqueueEdit(session, { type: 'create', id: 'sleeve' }));

  expect(Observer).not.toHaveBeenCalled();
});
