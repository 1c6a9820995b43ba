import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { announcements } from './en/announcements';
import { auth } from './en/auth';
import { catalogue } from './en/catalogue';
import { comments } from './en/comments';
import { common } from './en/common';
import { conflicts } from './en/conflicts';
import { dashboard } from './en/dashboard';
import { downloads } from './en/downloads';
import { errors } from './en/errors';
import { learning } from './en/learning';
import { materials } from './en/materials';
import { notes } from './en/notes';
import { notifications } from './en/notifications';
import { pdf } from './en/pdf';
import { people } from './en/people';
import { picker } from './en/picker';
import { portfolio } from './en/portfolio';
import { profile } from './en/profile';
import { projects } from './en/projects';
import { questions } from './en/questions';
import { review } from './en/review';
import { roster } from './en/roster';
import { schedule } from './en/schedule';
import { search } from './en/search';
import { staff } from './en/staff';
import { submissions } from './en/submissions';
import { sync } from './en/sync';
import { today } from './en/today';
import { video } from './en/video';

const en = {
  translation: {
    account,
    announcements,
    auth,
    catalogue,
    comments,
    common,
    conflicts,
    dashboard,
    downloads,
    errors,
    learning,
    materials,
    notes,
    notifications,
    pdf,
    people,
    picker,
    portfolio,
    profile,
    projects,
    questions,
    review,
    roster,
    schedule,
    search,
    staff,
    submissions,
    sync,
    today,
    video,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  initAsync: false,
  // React Native renders strings as text. User text must not be read as a nested `$t(…)` either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
