import helmet from '@fastify/helmet';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Settings } from '../platform/settings.ts';

const STRIPE_SCRIPT_ORIGINS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

/** Helmet's defaults, widened for Stripe.js, map tiles and files shown from blob URLs. */
export async function addSecurityHeaders(
  app: NestFastifyApplication,
  { MAP_TILE_URL }: Settings,
): Promise<void> {
  const tileOrigins = MAP_TILE_URL ? [new URL(MAP_TILE_URL).origin] : [];
  await app.register(helmet, {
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
}
