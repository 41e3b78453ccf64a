import { ATTENTION } from '@growth-journal/growth';
import type { DimensionStanding } from '@growth-journal/journal';
import { scaleLinear } from 'd3-scale';
import { counted } from '@/lib/wording';
import type { Colors } from '@/theme';

/** Where the theme's five colours sit. Most weeks land between 30 and 80, so the scale turns fastest there. */
const COLOR_STOPS = [15, 35, 50, 68, 90];

export const ATTENTION_REASONS = {
  quiet: `Needs attention: no moment in ${ATTENTION.quietDays} days`,
  weak: `Needs attention: strength under ${ATTENTION.weakBelow}`,
};

export function strengthColor({ strengthScale, neutral }: Colors, strength: number | null): string {
  return strength === null ? neutral.tint : scaleLinear(COLOR_STOPS, strengthScale).clamp(true)(strength);
}

export function describeStanding({ momentCount, strength, attention }: DimensionStanding): string {
  const parts = [strength === null ? 'No strength yet' : `${strength} strength`, counted(momentCount, 'moment')];
  return parts.join(', ') + (attention ? `. ${ATTENTION_REASONS[attention]}` : '');
}
