import { avatarColors, darkColors, lightColors, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

// The WCAG 2 definitions of relative luminance and contrast ratio.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each<[ColorName, ColorName]>([
    ['text', 'surfaceRaised'],
    ['textSubtle', 'background'],
    ['textSubtle', 'surface'],
    ['textMuted', 'divider'],
    ['textMuted', 'primaryContainer'],
    ['primaryText', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['error', 'background'],
    ['onWarningContainer', 'warningContainer'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(avatarColors)('an initial is readable on $background', ({ text, background }) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
