import sanitize from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';

// A title, a track name and their suffixes must fit the usual 255-byte limit.
const MAX_PART_BYTES = 110;
// A leading dot hides a file, and Windows drops a trailing one.
const EDGE_PATTERN = /^[. ]+|[. ]+$/g;

function sanitizePart(text) {
  const safeText = sanitize(text.normalize('NFC'), {replacement: ' '});
  const part = truncateUtf8(safeText.replace(/\s+/g, ' '), MAX_PART_BYTES);
  return part.replace(EDGE_PATTERN, '') || 'Untitled';
}

/** Joins a title and a track name into a base name that any file system accepts. */
export const createBaseName = (...parts) => parts.map(sanitizePart).join(' - ');

/** Numbers repeated names. Case is ignored, as it is where a zip is unpacked. */
export function deduplicateNames(names) {
  const usedNames = new Set();
  return names.map(name => {
    let uniqueName = name;
    for (let count = 2; usedNames.has(uniqueName.toLowerCase()); count++) {
      uniqueName = `${name} (${count})`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}
