import { z } from 'zod';

export const addressMatchSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Only `address` is precise enough to anchor a geofence. */
  precision: z.enum(['address', 'street', 'zip', 'city']),
});
export type AddressMatch = z.infer<typeof addressMatchSchema>;

export interface Geocoder {
  /** Returns up to `limit` matches for partially typed `text`, best first. */
  searchAddresses(text: string, limit: number): Promise<AddressMatch[]>;
}
