export { applyOpacity } from './colors';
export { createStyles, useTheme, type ColorName } from './theme';
export * from './tokens';
