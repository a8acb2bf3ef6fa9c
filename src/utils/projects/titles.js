import {MAX_NAME_LENGTH} from '../names';

const COPY_SUFFIX = ' copy';
// An extension starts with a letter or is "3gp", so "Take 1.2" has none.
const EXTENSION_PATTERN = /\.(\d?[a-z][a-z\d]{1,3})$/i;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Cuts between code points, so that no surrogate pair is divided. */
function truncateText(text, characterCount) {
  return Array.from(text).slice(0, characterCount).join('').trim();
}

/** @returns {string} In lower case and without the dot; empty when there is none. */
export function getFileExtension(fileName) {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';
}

/** Derives a valid project title. iOS file names arrive decomposed (NFD). */
export function createTitleFromFileName(fileName) {
  const baseName = fileName
    .replace(EXTENSION_PATTERN, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ');
  return truncateText(baseName.trim(), MAX_NAME_LENGTH) || 'Untitled';
}

export function createCopyTitle(title) {
  return (
    truncateText(title, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX
  );
}

function normalizeForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Whether `title` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(title, query) {
  const normalizedTitle = normalizeForSearch(title);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => normalizedTitle.includes(word));
}
