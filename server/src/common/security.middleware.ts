import type {SecurityHeadersOptions} from '@nestjs/common';
import type {NextFunction, Request, Response} from 'express';

import {ApiError} from './api-error.ts';
import type {ServerConfig} from '../config/server-config.ts';

/** A Content-Security-Policy source: the origin of a web URI, or the scheme of an app's. */
function getPolicySource(redirectUri: string): string {
  const {origin, protocol} = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

export function getSecurityHeadersOptions(config: ServerConfig): SecurityHeadersOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': "'none'",
        'style-src': "'self'",
        'font-src': "'self'",
        'img-src': "'self'",
        'base-uri': "'none'",
        'frame-ancestors': "'none'",
        // Browsers also apply form-action to the redirect that answers the sign-in form.
        'form-action': ["'self'", ...new Set(config.redirectUris.map(getPolicySource))],
      },
    },
    // A sign-in popup must keep the reference to its opener.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: config.isProduction,
  };
}

export function requireTls(request: Request, _response: Response, next: NextFunction): void {
  if (!request.secure) {
    throw new ApiError('forbidden', 'the request must arrive over TLS through a trusted proxy');
  }
  next();
}

export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
