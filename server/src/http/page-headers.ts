import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config.ts';

/** A URI with an app's own scheme has no origin, so the policy names its scheme. */
function getPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

/** Helmet's defaults, without the three that break a hosted page. */
export function createPageHeaders(config: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Browsers also apply form-action to the redirect that follows a submission.
        formAction: ["'self'", ...new Set(config.AUTH_REDIRECT_URIS.map(getPolicySource))],
        // Upgrading breaks plain HTTP on a LAN, and a page served by HTTPS has no HTTP links.
        upgradeInsecureRequests: null,
      },
    },
    // A browser client opens the page in a popup and receives the result through window.opener.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
  });
}
