/** Seeds one project, as described in dev/testing/seedState, and opens its Export screen. */
export async function openExport(
  app,
  {title = 'Paper Lanterns', ...fields} = {},
) {
  await app.launch({projects: [{title, ...fields}]});
  await app.getText(title).click();
  await app.tapButton('Export');
}

/** Lets `afterBlockCount` offline renders finish; later ones never do. */
export function stallRendering(page, {afterBlockCount}) {
  return page.evaluate(remainingCount => {
    const {prototype} = window.OfflineAudioContext;
    const {startRendering} = prototype;
    prototype.startRendering = function () {
      return remainingCount-- > 0
        ? startRendering.call(this)
        : new Promise(() => {});
    };
  }, afterBlockCount);
}
