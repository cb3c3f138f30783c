import { LIGHT_COLORS } from '@netrota/core/domain/lightColors';

export { LIGHT_COLORS };

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** Each tone has a text colour, a `Fill` behind that text and a `Bar` for graphics. */
export type Tone = 'success' | 'warning' | 'error' | 'neutral';

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  backgroundTop: '#121212',
  backgroundMiddle: '#121212',
  background: '#121212',
  surface: '#1E1E22',
  surfaceMuted: '#2A2A30',
  surfaceInverse: '#24243C',
  divider: '#2F2F35',
  onSurface: '#F5F5F7',
  onSurfaceMuted: '#ABABB5',
  primary: '#FFD700',
  onPrimary: '#1A1A2E',
  onPrimaryAccent: '#1A1A2E',
  highlightFill: '#332D0C',
  success: '#6FD99E',
  successFill: '#153524',
  warning: '#F5C95C',
  warningFill: '#3A2E0E',
  error: '#FF9A90',
  errorFill: '#421B18',
  neutral: '#ABABB5',
  neutralFill: '#2A2A30',
  neutralBar: '#5B5B66',
  pink: '#F28AC8',
  blue: '#9EB1FF',
  teal: '#4FD1BF',
  amber: '#F0A95C',
  violet: '#CFA3F5',
  cyan: '#6CCBEB',
};

/** `color` (`#RRGGBB`) at 13% opacity, as a background for an icon of that colour. */
export function createTint(color: string): string {
  return `${color}21`;
}
