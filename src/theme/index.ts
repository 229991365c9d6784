export type { ColorRole, Colors } from './colors';
export * from './fonts';
export * from './heatLevels';
export * from './opacity';
export * from './radii';
export * from './shadows';
export * from './spacing';
export * from './theme';
export * from './useReducedMotion';
