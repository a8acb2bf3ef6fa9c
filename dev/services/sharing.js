/**
 * Records each file in `sentFiles` as `{destination, path, mimeType}`.
 *
 * @param {(path: string) => Promise<void>} [deliverFile]
 */
export function createSharing(deliverFile) {
  const sentFiles = [];
  let isMasteringAppInstalled = false;

  async function sendFile(destination, file) {
    await deliverFile?.(file.path);
    sentFiles.push({destination, ...file});
    return true;
  }

  return {
    sentFiles,
    shareFile: file => sendFile('shareSheet', file),
    isMasteringAppInstalled: async () => isMasteringAppInstalled,
    sendToMasteringApp: file => sendFile('masteringApp', file),

    simulateMasteringAppInstalled(isInstalled) {
      isMasteringAppInstalled = isInstalled;
    },
  };
}
