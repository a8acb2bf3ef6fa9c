export const MAX_NAME_LENGTH = 80;

/** Counts code points, so that an emoji is not counted as two characters. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/**
 * @param {string} text A project title or track name as typed.
 * @returns {string | null} What to tell the user, or null when `text` is valid.
 */
export function getNameError(text) {
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0) {
    return 'Enter a name.';
  }
  if (characterCount > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  return null;
}
