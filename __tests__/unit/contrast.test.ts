import { darkPalette, lightPalette } from '@/theme/colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const below = (least, pairs) =>
  pairs.filter(pair => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance)) < least);

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette meets WCAG AA', (_name, palette) => {
  const tones = Object.values(palette.tones);
  const grounds = [palette.background, palette.card];
  const text = [
    ...[palette.text, palette.muted].flatMap(ink =>
      [...grounds, ...tones.map(t => t.tint)].map(ground => [ink, ground])
    ),
    ...tones.flatMap(({ ink, tint }) => [tint, ...grounds].map(ground => [ink, ground])),
    ...palette.heat.map(({ ink, fill }) => [ink, fill]),
    [palette.onAccent, palette.accent],
    [palette.onDanger, palette.danger],
  ];
  expect(below(4.5, text)).toEqual([]);
  const marks = [
    ...tones.map(({ solid }) => [solid, palette.card]),
    [palette.ticked, palette.card],
    [palette.ticked, '#FFFFFF'],
  ];
  expect(below(3, marks)).toEqual([]);
});
