import { LIGHT_COLORS } from '@netrota/core/domain/lightColors';

/** The app's light theme, with a darker divider that a laser printer still shows. */
export const COLORS = { ...LIGHT_COLORS, divider: '#D9D6CA' };
export type ColorName = keyof typeof COLORS;

export const FONT_WEIGHTS = ['Medium', 'SemiBold', 'Bold', 'ExtraBold'] as const;

export const TEXT_VARIANTS = {
  display: { weight: 'ExtraBold', size: 32, color: 'onInverse' },
  title: { weight: 'Bold', size: 21, color: 'onSurface' },
  code: { weight: 'Bold', size: 17, color: 'onSurface' },
  figure: { weight: 'Bold', size: 14, color: 'onSurface' },
  heading: { weight: 'Bold', size: 11, color: 'onSurface' },
  value: { weight: 'Bold', size: 10, color: 'onSurface' },
  label: { weight: 'SemiBold', size: 9, color: 'onSurface' },
  body: { weight: 'Medium', size: 8.5, color: 'onSurface' },
  badge: { weight: 'Bold', size: 7.5, color: 'onSurface' },
  caption: { weight: 'Medium', size: 7.5, color: 'onSurfaceMuted' },
} as const;

// Lengths are in points, on A4 paper.
export const PAGE = { width: 595.28, height: 841.89, margin: 36 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CARD_PADDING = 12;
export const CARD_GAP = 9;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}
