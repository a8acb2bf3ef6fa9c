export const EXPORT_FORMAT_OPTIONS = [
  {value: 'wav', label: 'WAV'},
  {value: 'm4a', label: 'M4A'},
];

export const SAMPLE_RATE_OPTIONS = [
  {value: 44100, label: '44.1 kHz'},
  {value: 48000, label: '48 kHz'},
];
