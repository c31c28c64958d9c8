import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size, color }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
