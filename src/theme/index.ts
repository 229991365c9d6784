export type { ColorRole } from './colors';
export * from './fonts';
export * from './heatLevels';
export * from './opacity';
export * from './radii';
export * from './shadows';
export * from './spacing';
export * from './theme';
export * from './useReducedMotion';
