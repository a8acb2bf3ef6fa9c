import {createBaseName, deduplicateNames} from './fileNames';

const TITLE = 'Llamó ű 曲 🎸 #1%';

test.each(['NFC', 'NFD'])('a title in %s keeps its characters', form => {
  expect(createBaseName(TITLE.normalize(form))).toBe(TITLE.normalize('NFC'));
});

test.each([
  ['AC/DC: "Live"?', 'AC DC Live'],
  ['../../settings', 'settings'],
  ['.hidden', 'hidden'],
  ['two\nlines\\', 'two lines'],
  ['???', 'Untitled'],
  ['..', 'Untitled'],
])('%j becomes %j', (title, expected) => {
  expect(createBaseName(title)).toBe(expected);
});

test('long names are cut between characters, and both parts remain', () => {
  const name = createBaseName('🎸'.repeat(80), '曲'.repeat(80));

  expect(name).toMatch(/^(🎸)+ - 曲+$/u);
  expect(Buffer.byteLength(`${name} (16) (loop).m4a.0.tmp`)).toBeLessThan(256);
});

test('repeated names are numbered, whatever their case', () => {
  expect(deduplicateNames(['Take', 'Take (2)', 'take', 'Bass'])).toEqual([
    'Take',
    'Take (2)',
    'take (3)',
    'Bass',
  ]);
});
