export const colors = {
  background: '#0B0B0B',
  lane: '#121212',
  sheet: '#1A1A1A',
  card: '#1E1E1E',
  cardOnSheet: '#242424',
  border: '#2A2A2A',
  control: '#2A2A2A',
  track: '#3A3A3A',
  outline: '#6E6E6E',
  selectedCard: '#3C3129',
  selectedLane: '#241D18',
  translucentCard: 'rgba(11, 11, 11, 0.55)',
  translucentBorder: 'rgba(255, 255, 255, 0.14)',
  backdrop: '#000000',
  transparent: 'transparent',

  accent: '#FE954A',
  accentStrong: '#FC6C14',
  accentSoft: '#FFD5A9',
  glowStart: '#FF7E85',
  glowEnd: '#FD753F',
  buttonTop: '#FD8943',
  buttonBottom: '#FDA772',
  buttonRim: '#A84D0C',
  buttonGloss: '#FFDBC5',

  heading: '#FDF5E6',
  text: '#F2F2F2',
  textSecondary: '#A5A5A5',
  textOnAccent: '#0B0B0B',

  success: '#6FD79B',
  warning: '#FFC857',
  danger: '#FF6B6B',
};

export const stemColors = {
  vocals: '#FF7E85',
  drums: '#FFC857',
  bass: '#9D95FF',
  guitar: '#54C7C0',
  other: '#7FB4FF',
};

/** Appends `opacity` (0 to 1) to a six-digit hexadecimal color. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {control: 8, card: 12, sheet: 24, pill: 999};

export const sizes = {gutter: 16, touchTarget: 44, chip: 34, button: 56};

export const opacities = {pressed: 0.6, disabled: 0.4, backdrop: 0.65};

// Each name is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  heading: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  const color = fontFamily === fonts.heading ? colors.heading : colors.text;
  return {fontFamily, fontSize, lineHeight, color};
}

export const typography = {
  numeral: createTextStyle(fonts.heading, 56, 64),
  display: createTextStyle(fonts.heading, 32, 38),
  headline: createTextStyle(fonts.heading, 26, 32),
  title: createTextStyle(fonts.heading, 20, 26),
  label: createTextStyle(fonts.semiBold, 17, 22),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  small: createTextStyle(fonts.regular, 12, 16),
  smallStrong: createTextStyle(fonts.semiBold, 12, 16),
};
