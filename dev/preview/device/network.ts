import { createStore } from 'zustand/vanilla';
import type { Connectivity, ConnectivityState } from '@/device/connectivity';
import type { Uploader, UploadRequest, UploadResponse } from '@/device/uploader';
import { previewSettingsStore } from '../preview-settings.store';
import { readBlob } from './file-system';

const SLOW_NETWORK_LATENCY_MS = 2500;

function getConnectivityState(): ConnectivityState {
  const { network } = previewSettingsStore.getState();
  return { isOnline: network !== 'offline', isWifi: network === 'wifi' || network === 'slow' };
}

export function createBrowserConnectivity(): Connectivity {
  const store = createStore(getConnectivityState);
  previewSettingsStore.subscribe(() => store.setState(getConnectivityState()));
  return store;
}

async function simulateNetwork(): Promise<void> {
  if (previewSettingsStore.getState().network === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_LATENCY_MS));
  }
  if (!getConnectivityState().isOnline) throw new TypeError('the simulated network is offline');
}

export async function fetchOverSimulatedNetwork(url: string, init: RequestInit): Promise<Response> {
  await simulateNetwork();
  return fetch(url, { ...init, cache: 'no-store' });
}

async function sendBody(
  method: string,
  body: FormData | Blob,
  { url, path, headers, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  onProgress(0);
  await simulateNetwork();
  signal.throwIfAborted();

  // `fetch` reports no upload progress.
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new TypeError(`upload of ${path} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const browserUploader: Uploader = {
  async uploadFile(request) {
    const form = new FormData();
    form.set('file', await readBlob(request.path));
    return sendBody('POST', form, request);
  },
  uploadChunk: async ({ offset, length, ...request }) =>
    sendBody('PATCH', (await readBlob(request.path)).slice(offset, offset + length), request),
};
