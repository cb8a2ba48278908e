import type { ColorName } from '@/theme';

/** The light theme's amber text is too close to its orange to tell two filled shapes apart. */
export function getChartColor(color: ColorName): ColorName {
  return color === 'amber' ? 'amberBar' : color;
}
