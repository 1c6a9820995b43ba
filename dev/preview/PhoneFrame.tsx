import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewPermission, PreviewSettings } from './preview-settings';
import { previewSettingsStore, updatePreviewSettings } from './preview-settings.store';

const NETWORKS: [PreviewSettings['network'], string][] = [
  ['wifi', 'Wi-Fi'],
  ['cellular', 'Mobile data'],
  ['slow', 'Slow Wi-Fi'],
  ['offline', 'Offline'],
];
const PERMISSIONS: [PreviewPermission, string][] = [
  ['camera', 'Camera'],
  ['library', 'Photo library'],
  ['notifications', 'Notifications'],
];
const TEXT_SCALES = [1, 1.5, 2];
const LISTED_NOTIFICATION_COUNT = 4;

/** Shows the app at phone size, beside controls for the simulated phone. */
export function PhoneFrame(): ReactElement {
  const { network, deniedPermissions, textScale, scheduledNotifications } =
    useStore(previewSettingsStore);

  function setPermissionDenied(permission: PreviewPermission, isDenied: boolean): void {
    const otherPermissions = deniedPermissions.filter((denied) => denied !== permission);
    updatePreviewSettings({
      deniedPermissions: isDenied ? [...otherPermissions, permission] : otherPermissions,
    });
  }

  return (
    <main className="preview">
      <iframe title="Croquis" src={window.location.href} allow="fullscreen" />
      <form>
        <fieldset>
          <legend>Network</legend>
          {NETWORKS.map(([value, label]) => (
            <label key={value}>
              <input
                type="radio"
                checked={network === value}
                onChange={() => updatePreviewSettings({ network: value })}
              />
              {label}
            </label>
          ))}
        </fieldset>
        <fieldset>
          <legend>Deny permission</legend>
          {PERMISSIONS.map(([value, label]) => (
            <label key={value}>
              <input
                type="checkbox"
                checked={deniedPermissions.includes(value)}
                onChange={(event) => setPermissionDenied(value, event.target.checked)}
              />
              {label}
            </label>
          ))}
        </fieldset>
        <fieldset>
          <legend>Text size</legend>
          {TEXT_SCALES.map((value) => (
            <label key={value}>
              <input
                type="radio"
                checked={textScale === value}
                onChange={() => updatePreviewSettings({ textScale: value })}
              />
              {value * 100}%
            </label>
          ))}
        </fieldset>
        {scheduledNotifications.length > 0 && (
          <fieldset>
            <legend>Tap a reminder</legend>
            {scheduledNotifications
              .slice(0, LISTED_NOTIFICATION_COUNT)
              .map(({ id, title, triggerAt }) => (
                <label key={id}>
                  <button
                    type="button"
                    title={new Date(triggerAt).toLocaleString()}
                    onClick={() => updatePreviewSettings({ tappedNotificationId: id })}
                  >
                    {title}
                  </button>
                </label>
              ))}
          </fieldset>
        )}
      </form>
    </main>
  );
}
