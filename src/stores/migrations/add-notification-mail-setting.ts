import { defineQueryMigration } from './migration';

function addDefaultSetting(user: object): object {
  return { isNotificationMailEnabled: true, ...user };
}

/** Release 1.1.0 saved the user without `isNotificationMailEnabled`. */
export const addNotificationMailSetting = [
  defineQueryMigration('profile', addDefaultSetting),
  defineQueryMigration<{ profile: object }>('dashboard', (dashboard) => ({
    ...dashboard,
    profile: addDefaultSetting(dashboard.profile),
  })),
];
