import {getNameError} from './names';

test('rejects a name of only white space', () => {
  expect(getNameError('  ')).toBe('Enter a name.');
});

test('rejects a name of 81 characters', () => {
  expect(getNameError('a'.repeat(81))).toBe('Use 80 characters or fewer.');
});

test('counts an emoji as one character', () => {
  expect(getNameError('🎸'.repeat(80))).toBeNull();
});
