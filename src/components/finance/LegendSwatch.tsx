import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { getChartColor } from './getChartColor';

export function LegendSwatch({ color }: { color: ColorName }) {
  return (
    <View style={[styles.swatch, { backgroundColor: useTheme().colors[getChartColor(color)] }]} />
  );
}

const styles = StyleSheet.create({ swatch: { width: 9, height: 9, borderRadius: 3 } });
