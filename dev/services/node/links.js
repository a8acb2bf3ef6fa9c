export function createLinks() {
  const openedUrls = [];
  return {openedUrls, openUrl: async url => openedUrls.push(url)};
}
