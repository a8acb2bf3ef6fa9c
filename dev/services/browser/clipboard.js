export function createClipboard() {
  return {copyText: text => navigator.clipboard.writeText(text)};
}
