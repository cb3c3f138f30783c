import { hex as calculateContrast } from 'wcag-contrast';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

const NEUTRAL_BACKGROUNDS = ['backgroundTop', 'background', 'surface', 'surfaceMuted', 'highlightFill'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...NEUTRAL_BACKGROUNDS, 'successFill', 'warningFill', 'errorFill'],
  onSurfaceMuted: NEUTRAL_BACKGROUNDS,
  onInverse: ['surfaceInverse'],
  onInverseMuted: ['surfaceInverse'],
  highlight: ['surfaceInverse'],
  onPrimary: ['primary'],
  onPrimaryAccent: ['primary'],
  onHighlight: ['highlight'],
  success: ['successFill', 'surface'],
  warning: ['warningFill', 'surface'],
  error: ['errorFill', ...NEUTRAL_BACKGROUNDS],
  neutral: ['neutralFill'],
  surface: ['pink', 'blue', 'teal', 'amber', 'violet', 'cyan'],
};

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme reaches 4.5:1', (_, colors) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => calculateContrast(colors[text], colors[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );
  expect(failingPairs).toEqual([]);
});
