import { foldCase } from '@/services/platform/device/paths';

test('every character folds as its other cases and its other spellings do', () => {
  const apart = [];
  for (let code = 0; code < 0x20000; code++) {
    const letter = String.fromCodePoint(code);
    const others = [letter, letter.toLowerCase(), letter.toUpperCase()].flatMap(text => [
      text,
      text.normalize('NFC'),
      text.normalize('NFD'),
    ]);
    if (others.some(other => foldCase(other) !== foldCase(letter))) apart.push(letter);
  }
  expect(apart).toEqual([]);
});

test.each([
  ['Maß', 'MAẞ', true],
  ['οδός/α', 'ΟΔΌΣ/Α', true],
  ['été', 'ete', false],
  ['かき', 'がき', false],
])('%s and %s are one name: %s', (a, b, isOne) => {
  expect(foldCase(a) === foldCase(b)).toBe(isOne);
});
