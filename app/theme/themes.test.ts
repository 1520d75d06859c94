import { darkTheme, lightTheme } from './themes';
import { TONES } from './tones';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const COLOR_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inverseAccent', background: 'inverseSurface' },
  ...['textPrimary', 'textSecondary', 'accent', 'warning', 'danger'].flatMap(
    foreground =>
      ['background', 'surface', 'controlBackground'].map(background => ({
        foreground,
        background,
      })),
  ),
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)(
    'has a contrast of 4.5 for $foreground on $background',
    ({ foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
