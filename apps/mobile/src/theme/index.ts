export type { Colors, Tone } from './colors';
export * from './spacing';
export * from './typography';
export * from './useTheme';
export * from './textSize';
