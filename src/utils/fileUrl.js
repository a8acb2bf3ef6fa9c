const FILE_SCHEME = 'file://';

/** Percent-encodes a path, so that "#", "?" and "%" stay part of a name. */
export const toFileUrl = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const fromFileUrl = url =>
  decodeURIComponent(url.slice(FILE_SCHEME.length));
