// LOOK.md says what each value is for.

const LIGHT_COLORS = {
  background: '#E7EAED',
  tile: '#FFFFFF',
  pressed: '#D9DFE4',
  outline: '#6F7B86',
  divider: '#CBD2D8',
  backdrop: '#0A0D10B3',
  photoBackground: '#14191E',
  text: '#14191E',
  secondaryText: '#48535E',
  placeholder: '#5C6873',
  header: '#242D36',
  headerAccent: '#37434F',
  headerText: '#F4F6F8',
  headerSecondaryText: '#B9C4CE',
  primary: '#FF8A1F',
  primaryBorder: '#B85A00',
  primaryText: '#14191E',
  link: '#964200',
  readout: '#D3DFC8',
  readoutText: '#17240F',
  readoutTrack: '#B4C4A6',
  success: '#15652F',
  warning: '#755200',
  error: '#AE1F19',
  headerSuccess: '#74D992',
  headerWarning: '#F2C94C',
  headerError: '#FF948A',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101418',
  tile: '#1D242B',
  pressed: '#2C363F',
  outline: '#74818D',
  divider: '#323C46',
  text: '#EEF2F5',
  secondaryText: '#AAB6C1',
  placeholder: '#909DA9',
  link: '#FFAD5C',
  readout: '#16281C',
  readoutText: '#B5F2A4',
  readoutTrack: '#2B4631',
  success: '#74D992',
  warning: '#F2C94C',
  error: '#FF948A',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
