import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, createStyles, SIZES, SPACING, useTheme } from '@/theme';

const TABS = [
  { name: 'Productivity', label: 'Productivity', icon: CalendarCheck },
  { name: 'Finance', label: 'Finance', icon: Wallet },
  { name: 'AiCenter', label: 'AI Center', icon: Sparkles },
  { name: 'Automation', label: 'Automation', icon: Workflow },
];
// BlurView does not blur on Android unless it is given a target view, so the bar is opaque there.
const OVERLAY_OPACITY = Platform.OS === 'android' ? 1 : 0.85;

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [tabWidth, setTabWidth] = useState(0);
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset) }],
  }));
  const transparentAccent = applyOpacity(colors.accent, 0);

  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / TABS.length)}
    >
      <BlurView intensity={80} tint={colorScheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]} />
      <Animated.View style={[styles.indicator, indicatorStyle]}>
        <LinearGradient
          colors={[transparentAccent, colors.accent, transparentAccent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      </Animated.View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }, index) => {
          const color = index === state.index ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={24} />
              <Text variant="footnote" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  overlay: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.background, OVERLAY_OPACITY),
  },
  indicator: { position: 'absolute', width: '25%', paddingHorizontal: SPACING.lg },
  gradient: { height: 2 },
  tabs: { flexDirection: 'row', height: SIZES.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
