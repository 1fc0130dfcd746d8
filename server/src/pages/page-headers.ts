import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config.js';

/** Returns the CSP source that matches `uri`: its origin, or its scheme if it has no origin. */
function getCspSource(uri: string): string {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
}

/** Tightens the API's security headers for the hosted pages. */
export function createPageHeaders(config: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers also apply form-action to the redirect that ends a sign-in.
        formAction: ["'self'", ...config.AUTH_REDIRECT_URIS.map(getCspSource)],
      },
    },
    // A client that opens the sign-in page in a popup needs to keep its reference to the popup.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
    xFrameOptions: { action: 'deny' },
  });
}
