import type { FileSystem } from '@/device/file-system';

/**
 * Sets the `data-has-file-operations` attribute on the body while a call to `fileSystem` is pending,
 * so that a test can let the app finish saving before a restart.
 */
export function trackFileOperations(fileSystem: FileSystem): FileSystem {
  let pendingCount = 0;

  function updatePendingCount(change: number): void {
    pendingCount += change;
    document.body.toggleAttribute('data-has-file-operations', pendingCount > 0);
  }

  const trackedMethods = Object.entries(fileSystem).map(([name, method]) => [
    name,
    (...args: unknown[]): Promise<unknown> => {
      updatePendingCount(1);
      return method(...args).finally(() => updatePendingCount(-1));
    },
  ]);
  return Object.fromEntries(trackedMethods) as FileSystem;
}
