import { COLOR_SCHEMES, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const CONTENT_COLORS: ColorName[] = ['text', 'secondaryText', 'link', 'success', 'warning', 'error'];
const BEZEL_COLORS: ColorName[] = [
  'headerText',
  'headerSecondaryText',
  'headerSuccess',
  'headerWarning',
  'headerError',
];

const TEXT_COLORS_BY_SURFACE = {
  background: [...CONTENT_COLORS, 'placeholder'],
  tile: [...CONTENT_COLORS, 'placeholder'],
  pressed: CONTENT_COLORS,
  header: BEZEL_COLORS,
  headerAccent: BEZEL_COLORS,
  primary: ['primaryText'],
  readout: ['readoutText'],
};

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLOR_SCHEMES))('%s scheme', (_schemeName, colors) => {
  test.each(Object.entries(TEXT_COLORS_BY_SURFACE))('text on %s meets WCAG AA', (surface, textColors) => {
    const failingColors = textColors.filter((name) => getContrast(colors[name], colors[surface]) < MIN_TEXT_CONTRAST);

    expect(failingColors).toEqual([]);
  });
});
