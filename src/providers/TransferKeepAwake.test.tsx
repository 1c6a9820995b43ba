import { act, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { FILE_ROUTE, openTestDownloadQueue } from '@dev/testing/download-fixtures';
import { enqueuePhoto, UPLOAD_ROUTE } from '@dev/testing/queue-fixtures';
import { renderComponent } from '@dev/testing/render-component';
import { BackgroundSync } from './BackgroundSync';

jest.mock('expo-keep-awake');

let fixture;
let isAwake;
let releaseUploads;
beforeEach(async () => {
  isAwake = false;
  useKeepAwake.mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      isAwake = true;
      return () => {
        isAwake = false;
      };
    }, []);
  });
  fixture = await openTestDownloadQueue();
  fixture.api.delayResponses(FILE_ROUTE);
  releaseUploads = fixture.api.delayResponses(UPLOAD_ROUTE);
  await renderComponent(<BackgroundSync />, fixture.session);
  await act(() => jest.advanceTimersByTimeAsync(1000));
});

it('lets the display sleep during prefetch', async () => {
  await waitFor(() => expect(fixture.api.listRequests(FILE_ROUTE)).not.toHaveLength(0));

  expect(isAwake).toBe(false);
});

describe('an upload', () => {
  beforeEach(() => act(() => enqueuePhoto(fixture.session)));

  it('keeps the display awake', () => {
    expect(isAwake).toBe(true);
  });

  it('lets the display sleep once it finishes', async () => {
    releaseUploads();
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(isAwake).toBe(false);
  });
});

describe('a download', () => {
  beforeEach(() => act(() => fixture.queue.enqueueDownloads(fixture.getTarget(fixture.video))));

  it('keeps the display awake', () => {
    expect(isAwake).toBe(true);
  });

  it('lets the display sleep while it is paused', async () => {
    await act(() => fixture.queue.pauseDownloads([fixture.video.id]));

    expect(isAwake).toBe(false);
  });

  it.each(['cellular', 'offline'])('lets the display sleep on network %s', async (network) => {
    await act(async () => fixture.device.setNetwork(network));

    expect(isAwake).toBe(false);
  });
});
