import {createCopyTitle, createTitleFromFileName, matchesQuery} from './titles';

const TITLE = 'Llamó ű 曲 🎸 #1%';

test.each([
  [`${TITLE}.MP3`.normalize('NFC'), TITLE],
  [`${TITLE}.MP3`.normalize('NFD'), TITLE],
  ['Take 1.2', 'Take 1.2'],
  ['mix.final.m4a', 'mix.final'],
  [' two\nlines .wav', 'two lines'],
  ['.flac', 'Untitled'],
  [`${'🎸'.repeat(100)}.wav`, '🎸'.repeat(80)],
])('the title of %j is %j', (fileName, expected) => {
  expect(createTitleFromFileName(fileName)).toBe(expected);
});

test("a copy's title stays within 80 characters", () => {
  expect(createCopyTitle('a'.repeat(80))).toBe(`${'a'.repeat(75)} copy`);
});

test.each([
  ['', true],
  ['LLAMO', true],
  ['llamó'.normalize('NFD'), true],
  ['#1% 曲', true],
  ['.*', false],
  ['llamo polka', false],
])('matchesQuery with %j is %s', (query, expected) => {
  expect(matchesQuery(TITLE, query)).toBe(expected);
});

test('a typographic apostrophe matches a straight one', () => {
  expect(matchesQuery("Don't stop", 'don’t')).toBe(true);
});
