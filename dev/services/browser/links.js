/** Opens links in a new tab. */
export function createLinks() {
  let hasMailApp = true;
  return {
    async openUrl(url) {
      if (url.startsWith('mailto:') && !hasMailApp) {
        throw new Error('No app handles the mailto scheme');
      }
      window.open(url, '_blank', 'noopener');
    },
    simulateNoMailApp() {
      hasMailApp = false;
    },
  };
}
