import type { Dependencies } from '@/device/device';
import { INVITATION_LINK_PATH } from '@server/features/invitations/invitations.rules';
import { PREVIEW_TOKENS_KEY } from '../preview-settings';

export const browserTokenStorage: Dependencies['device']['tokenStorage'] = {
  readValue: async () => localStorage.getItem(PREVIEW_TOKENS_KEY),
  async writeValue(value) {
    localStorage.setItem(PREVIEW_TOKENS_KEY, value);
    // `clearInitialURL` does nothing in a browser, so a sign-in would reopen the accepted link.
    if (window.location.pathname === `/${INVITATION_LINK_PATH}`) {
      window.history.replaceState(null, '', '/');
    }
  },
};
