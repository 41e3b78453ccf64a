import type { TextStyle } from 'react-native';
import { textSize } from './textSize';

function face(size: number, lineHeight: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize: textSize(size), lineHeight: textSize(lineHeight), fontWeight };
}

export const typography = {
  figure: { ...face(32, 38, '700'), fontVariant: ['tabular-nums'] },
  page: face(24, 30, '700'),
  section: face(20, 26, '700'),
  card: face(18, 24, '600'),
  body: face(16, 24, '400'),
  strong: face(16, 22, '600'),
  small: face(14, 20, '400'),
  label: face(14, 20, '600'),
  caption: face(12, 16, '500'),
  overline: { ...face(12, 16, '700'), letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
