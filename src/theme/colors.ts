export const lightColors = {
  page: '#F8F9FC',
  card: '#FFFFFF',
  muted: '#F0F1F6',
  border: '#E5E7EF',
  /** Outlines and tracks that identify a control: 3:1 or more on `card`. */
  outline: '#858CA3',
  text: '#1A2151',
  textSecondary: '#5B6278',
  selected: '#1A2151',
  onSelected: '#FFFFFF',
  accent: '#94C23C',
  accentSoft: '#DFFFA0',
  onAccent: '#0D112B',
  accentText: '#4A6B12',
  /** Shades of a day's study total, from least to most. `text` has 4.5:1 or more on each. */
  heatLow: '#E6F4C4',
  heatMedium: '#C3E27F',
  heatHigh: '#94C23C',
  heatHighest: '#6FA224',
  success: '#1E7A3C',
  successSurface: '#E3F9E9',
  warning: '#9A5B00',
  warningSurface: '#FFF4DE',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  header: '#1A2151',
  tabBar: '#0D112B',
  tabItem: '#20243C',
  tabIcon: '#B9BDD3',
  switchThumb: '#FFFFFF',
  backdrop: '#0D112B99',
  /** A mid grey, which shows on light, dark and lime surfaces. */
  ripple: '#858CA352',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0B0F24',
  card: '#161B3D',
  muted: '#222852',
  border: '#2B3263',
  outline: '#737BA6',
  text: '#F2F4FF',
  textSecondary: '#A9B0CC',
  selected: '#F2F4FF',
  onSelected: '#1A2151',
  accentSoft: '#C3E27F',
  accentText: '#C3E27F',
  heatLow: '#22333A',
  heatMedium: '#2F4A35',
  heatHigh: '#3F612A',
  heatHighest: '#52791F',
  success: '#7FDC9C',
  successSurface: '#173A33',
  warning: '#F5C26B',
  warningSurface: '#3B3130',
  danger: '#FF9B9B',
  dangerSurface: '#43233F',
  tabBar: '#222852',
  tabItem: '#333A68',
  backdrop: '#000000B3',
};

/** For content on the navy header, in both appearances. */
export const navyColors: Colors = {
  ...darkColors,
  page: '#1A2151',
  card: '#2C335F',
  // Translucent, so that it contrasts with both `page` and `card`.
  muted: '#FFFFFF1F',
  border: '#363C66',
  outline: '#8A91B8',
  text: '#FFFFFF',
  textSecondary: '#BCC1DA',
  selected: '#FFFFFF',
  tabBar: lightColors.tabBar,
  tabItem: lightColors.tabItem,
};
