import type { Position } from '@wirehand/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { UserFacingError } from '../utils/errors';

/** Rejects with a message for the user when permission is denied or the device has no fix. */
export async function readOwnPosition(): Promise<Position> {
  const { granted } = await requestForegroundPermissionsAsync();
  const location = granted
    ? await getCurrentPositionAsync({ accuracy: Accuracy.High }).catch(() => null)
    : null;
  if (!location)
    throw new UserFacingError("Your location isn't available. Check that location access is on.");
  return { lat: location.coords.latitude, lng: location.coords.longitude };
}
