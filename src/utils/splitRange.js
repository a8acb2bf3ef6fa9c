/** Divides `start` to `end` into `[start, end]` pairs of at most `length`. Ends are exclusive. */
export function splitRange(start, end, length) {
  return Array.from({length: Math.ceil((end - start) / length)}, (_, index) => [
    start + index * length,
    Math.min(start + (index + 1) * length, end),
  ]);
}
