import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '@/theme';
import { inkColor, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, ink = 'secondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={inkColor(useColors(), ink)} aria-hidden />;
}
