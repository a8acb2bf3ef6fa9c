export function createClipboard() {
  const copiedTexts = [];
  return {copiedTexts, copyText: text => copiedTexts.push(text)};
}
