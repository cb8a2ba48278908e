import type { PaletteName } from '@/domain/palette';

export type ColorScheme = 'light' | 'dark';

const DARK_SURFACES = {
  background: '#25252B',
  card: '#31313A',
  raised: '#3E3E48',
  border: '#3B3B45',
  outline: '#8A8A96',
  text: '#FFFFFF',
  textSecondary: '#B4B4BE',
  onAccent: '#17172B',
  amberBar: '#FBBF24',
  floating: '#3E3E48',
  switchThumb: '#FFFFFF',
  backdrop: '#000000',
};

export type SurfaceColors = typeof DARK_SURFACES;

export const SURFACE_COLORS: Record<ColorScheme, SurfaceColors> = {
  dark: DARK_SURFACES,
  light: {
    background: '#F2F2F5',
    card: '#FFFFFF',
    raised: '#E9E9EF',
    border: '#E1E3EA',
    outline: '#7F899B',
    text: '#0F172A',
    textSecondary: '#515C70',
    onAccent: '#FFFFFF',
    amberBar: '#E08A00',
    floating: '#FFFFFF',
    switchThumb: '#FFFFFF',
    backdrop: '#000000',
  },
};

export const PALETTES: Record<ColorScheme, Record<PaletteName, string>> = {
  dark: {
    indigo: '#A0A5FF',
    green: '#34D399',
    amber: '#FBBF24',
    red: '#FF8A8A',
    pink: '#F59BC8',
    cyan: '#52D1DC',
    orange: '#FFA66E',
    violet: '#C9A6FF',
    blue: '#7AB8FF',
  },
  light: {
    indigo: '#484DCE',
    green: '#046C4E',
    amber: '#935306',
    red: '#B92222',
    pink: '#AD2468',
    cyan: '#0A6876',
    orange: '#A8430A',
    violet: '#6E35C7',
    blue: '#1A5CC0',
  },
};

export const TINT_OPACITY: Record<ColorScheme, number> = { dark: 0.16, light: 0.12 };

/** `hexColor` must have the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
