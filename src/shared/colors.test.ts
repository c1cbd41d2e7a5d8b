import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = [
  'background',
  'surface',
  'surfaceMuted',
  'primaryContainer',
  'statusExpiringContainer',
  'statusExpiredContainer',
  'categoryOtherContainer',
];
const CATEGORY_TOKENS = ['Water', 'Staple', 'Side', 'Toilet', 'Battery', 'Other'].map(
  (name) => `category${name}`,
);

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary'].flatMap((token) =>
    SURFACES.map((surface) => [token, surface]),
  ),
  ...['statusExpiring', 'statusExpired', ...CATEGORY_TOKENS].flatMap((token) =>
    ['background', 'surface', `${token}Container`].map((surface) => [token, surface]),
  ),
  ['textSecondary', 'border'],
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onStatusExpiringBadge', 'statusExpiringBadge'],
  ['onStatusExpiredBadge', 'statusExpiredBadge'],
];

const CONTROL_PAIRS = ['background', 'surface', 'surfaceMuted', 'onPrimary'].map((surface) => [
  'controlBorder',
  surface,
]);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelowRatio(colors, pairs, minimumRatio) {
  return pairs.filter((tokens) => {
    const luminances = tokens.map((token) => computeLuminance(colors[token]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test('has a text contrast of at least 4.5', () => {
    expect(listPairsBelowRatio(colors, TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('has a control contrast of at least 3', () => {
    expect(listPairsBelowRatio(colors, CONTROL_PAIRS, 3)).toEqual([]);
  });
});
