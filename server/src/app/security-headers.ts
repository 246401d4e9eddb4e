import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_PREFIX } from '@wirehand/core';
import helmet from 'helmet';
import type { Settings } from '../platform/settings.ts';

const STRIPE_SCRIPT_ORIGINS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

/** API responses are JSON or attachments, never rendered as pages. */
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** Pages get Helmet's defaults, widened for Stripe.js, map tiles and files shown from blob URLs. */
export function addSecurityHeaders(app: NestFastifyApplication, { MAP_TILE_URL }: Settings): void {
  const tileOrigins = MAP_TILE_URL ? [new URL(MAP_TILE_URL).origin] : [];
  const setPageHeaders = helmet({
    // Tile servers identify the site by its origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...STRIPE_SCRIPT_ORIGINS],
        frameSrc: ['blob:', 'https://hooks.stripe.com', ...STRIPE_SCRIPT_ORIGINS],
        objectSrc: ['blob:'],
        connectSrc: ["'self'", 'https://api.stripe.com'],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigins],
        upgradeInsecureRequests: null,
      },
    },
  });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', (request, reply, done) => {
      if (request.url.startsWith(`${API_PREFIX}/`)) {
        void reply.headers(API_HEADERS);
        done();
      } else {
        setPageHeaders(request.raw, reply.raw, () => done());
      }
    });
}
