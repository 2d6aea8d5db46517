import type {CiiRating} from '../../core/cii/ciiSchemas';

export const lightColors = {
  background: '#F2F5F8',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  inset: '#EAEFF4',
  border: '#DCE3EA',
  text: '#0E2235',
  textSecondary: '#54677A',
  header: '#0B2540',
  headerInset: 'rgba(255, 255, 255, 0.11)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B3C4D4',
  accent: '#F5B83D',
  onAccent: '#0B2540',
  primary: '#0A6B8A',
  primaryTint: '#E0F0F5',
  onPrimary: '#FFFFFF',
  warning: '#8A5300',
  warningTint: '#FFF2D6',
  danger: '#B3261E',
  dangerTint: '#FDE8E6',
  success: '#17704A',
  successTint: '#E1F4EA',
  sea: '#8CCBD9',
  scrim: 'rgba(7, 19, 31, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#07131F',
  surface: '#102233',
  raisedSurface: '#223A50',
  inset: '#1A3045',
  border: '#223A50',
  text: '#E8EFF5',
  textSecondary: '#9AAEC0',
  header: '#0B1B2B',
  primary: '#5CC2E0',
  primaryTint: '#12384A',
  onPrimary: '#06202B',
  warning: '#F3C26B',
  warningTint: '#3A2D10',
  danger: '#FF9C94',
  dangerTint: '#421C1A',
  success: '#6FD3A2',
  successTint: '#123527',
  sea: '#1D5A74',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const extraChartColors = ['#8E7CC3', '#D9A441', '#5FAE8B', '#C97B84', '#8795A3'];
export const lightChartColors = ['#0B3B60', '#2E8FB0', '#8CCBD9', ...extraChartColors];
export const darkChartColors = ['#8CCBD9', '#2E8FB0', '#4A6B88', ...extraChartColors];

export const ratingColors: Record<CiiRating, {background: string; letter: string}> = {
  A: {background: '#17804F', letter: '#FFFFFF'},
  B: {background: '#86C55A', letter: '#0E2235'},
  C: {background: '#F4CE46', letter: '#0E2235'},
  D: {background: '#F29440', letter: '#0E2235'},
  E: {background: '#C9352B', letter: '#FFFFFF'},
};

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger' | 'success';

export const toneColorNames: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  neutral: {foreground: 'textSecondary', background: 'inset'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  success: {foreground: 'success', background: 'successTint'},
};
