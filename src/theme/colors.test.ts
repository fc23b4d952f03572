import {
  darkColors,
  lightColors,
  mediaColors,
  signatureColors,
} from './colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(palette, foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [
      `${foreground} on ${background}`,
      palette[foreground],
      palette[background],
    ]),
  );
}

function listTintPairs(group, tints) {
  return Object.entries(tints).map(([name, { foreground, background }]) => [
    `${group} ${name}`,
    foreground,
    background,
  ]);
}

test('measures black on white as 21:1', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_theme, colors) => {
  test.each([
    ...listPairs(
      colors,
      [
        'text',
        'textSecondary',
        'textMuted',
        'primaryText',
        'dangerText',
        'successText',
        'warningText',
      ],
      ['background', 'surface', 'surfaceMuted', 'card'],
    ),
    ...listPairs(colors, ['text', 'textSecondary'], ['canvas']),
    ...listPairs(colors, ['onPrimary'], ['primary', 'danger']),
    ...listPairs(
      colors.hero,
      ['foreground', 'secondary', 'accent'],
      ['background'],
    ),
    ...listTintPairs('tint', colors.tints),
    ...listTintPairs('severity', colors.severity),
  ])('%s has a contrast of at least 4.5:1', (_pair, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('theme-independent palettes', () => {
  test.each([
    ...listPairs(
      mediaColors,
      ['text', 'textMuted', 'active'],
      ['background', 'control'],
    ),
    ...listPairs(mediaColors, ['onActive'], ['active']),
    ...listPairs(signatureColors, ['ink', 'hint'], ['paper']),
  ])('%s has a contrast of at least 4.5:1', (_pair, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});
