export const LIGHT_COLORS = {
  backgroundTop: '#FFF176',
  backgroundMiddle: '#FFF9C4',
  background: '#FBFAF5',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F2EA',
  surfaceInverse: '#1A1A2E',
  divider: '#ECEAE1',
  outline: '#8E8F9A',
  onSurface: '#1A1A2E',
  onSurfaceMuted: '#62636F',
  onInverse: '#FFFFFF',
  onInverseMuted: '#C4C4D0',
  primary: '#1A1A2E',
  onPrimary: '#FFFFFF',
  onPrimaryAccent: '#FFD700',
  highlight: '#FFD700',
  highlightFill: '#FFF9C4',
  onHighlight: '#1A1A2E',
  success: '#17734A',
  successFill: '#DDF4E4',
  successBar: '#30A46C',
  warning: '#855600',
  warningFill: '#FFEFC2',
  warningBar: '#E8A317',
  error: '#B3261E',
  errorFill: '#FDE2DF',
  errorBar: '#E5484D',
  neutral: '#62636F',
  neutralFill: '#F4F2EA',
  neutralBar: '#C9C7BC',
  pink: '#C2298A',
  blue: '#3E63DD',
  teal: '#0B7F72',
  amber: '#A8580A',
  violet: '#8E4EC6',
  cyan: '#0A7699',
};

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
