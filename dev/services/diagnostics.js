/** Logs reported errors, so that developers and tests notice them. */
export function createDiagnostics() {
  return {
    start: () => console.info('Diagnostics started'),
    stop: () => console.info('Diagnostics stopped'),
    reportError: error => console.error('Reported to diagnostics:', error),
  };
}
