import { colors, tones } from '../styles/theme.js';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(hexColor) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...pair) {
  const luminances = pair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'secondary', 'muted', 'link', 'navy', 'goldText', 'teal', 'red'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => ['page', 'card', 'inset'].map((surface) => [text, surface])),
  ...['onNavy', 'onNavyMuted', 'goldOnNavy'].map((text) => [text, 'navy']),
  ['onNavy', 'red'],
  ['text', 'gold'],
];

test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (text, surface) => {
  expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(tones))(
  'the %s tone has a contrast of 4.5',
  (_name, { color, backgroundColor }) => {
    expect(getContrast(color, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  },
);

test('an input border has a contrast of 3', () => {
  expect(getContrast(colors.inputBorder, colors.page)).toBeGreaterThanOrEqual(3);
});
