export const selectInstallId = state => state.settings.installId;

export const selectExportFormat = state => state.settings.exportFormat;

export const selectSampleRate = state => state.settings.sampleRate;

export const selectDiagnosticsEnabled = state =>
  state.settings.diagnosticsEnabled;
