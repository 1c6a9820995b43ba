import { expect, type Page } from '@playwright/test';
import type { AuthResult } from '@/services/generated/api';
import { openAuthStore } from '@/stores/auth.store';
import {
  PREVIEW_SETTINGS_KEY,
  PREVIEW_TOKENS_KEY,
  type PreviewSettings,
} from '@dev/preview/preview-settings';

export function waitForFileOperations(page: Page) {
  return expect(page.locator('body[data-has-file-operations]')).toHaveCount(0);
}

/** Reads the keys of idb-keyval's store, which is the preview's file system. */
export function listStoredFilePaths(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result
            .transaction('keyval')
            .objectStore('keyval')
            .getAllKeys();
          keysRequest.onsuccess = () => resolve(keysRequest.result);
          openRequest.result.close();
        };
      }),
  );
}

/** Drives the simulated phone around the app. Tests use `page` for the app itself. */
export async function createPhone(page: Page, previewUrl: string, apiUrl: string) {
  const updateSettings = (changes: Partial<PreviewSettings>) =>
    page.evaluate(
      ({ key, changes }) => {
        const settings = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...settings, ...changes }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: PREVIEW_SETTINGS_KEY, changes },
    );

  /** The app shows data before it has saved it, and a navigation would abort that write. */
  async function openDocument(documentPath: string) {
    await waitForFileOperations(page);
    await page.goto(previewUrl + documentPath);
  }

  // A document of the preview's origin that does not start the app.
  const quitApp = () => openDocument('/blank.html');

  /** A cold start, optionally from a deep link. */
  async function launchApp(linkPath = '/') {
    await openDocument(linkPath);
    await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  }

  /** Stores the tokens of an `ApiUser` and launches the app, without the hosted page. */
  async function launchAppAs(apiUser: AuthResult, linkPath = '/') {
    await quitApp();
    const auth = await openAuthStore({
      readValue: async () => null,
      writeValue: (value) =>
        page.evaluate(([key, value]) => localStorage.setItem(key, value), [
          PREVIEW_TOKENS_KEY,
          value,
        ] as const),
    });
    await auth.saveSignIn(apiUser);
    await launchApp(linkPath);
  }

  await quitApp();
  await updateSettings({ apiUrl });
  return {
    page,
    quitApp,
    launchApp,
    launchAppAs,
    updateSettings,
    setNetwork: (network: PreviewSettings['network']) => updateSettings({ network }),
  };
}
