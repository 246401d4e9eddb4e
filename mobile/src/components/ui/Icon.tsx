import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type TextColor, useTextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: {
  name: IconName;
  size?: number;
  color?: TextColor;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTextColor(color)} />;
}
