export const PALETTE_NAMES = [
  'indigo',
  'blue',
  'cyan',
  'green',
  'amber',
  'orange',
  'red',
  'pink',
  'violet',
] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export const ACCENT_NAMES = ['indigo', 'blue', 'cyan', 'green', 'orange', 'pink'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];
