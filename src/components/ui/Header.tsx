import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme';

import { HStack } from './Stack';
import { Text } from './Text';

type Props = { title: ReactNode; leading: ReactNode; trailing?: ReactNode };

export function Header({ title, leading, trailing }: Props) {
  const insets = useSafeAreaInsets();
  const [trailingWidth, setTrailingWidth] = useState(0);
  // Equal sides keep the title centered beside any number of actions.
  const sideStyle = { flexGrow: 1, flexBasis: Math.max(SIZES.touchTarget, trailingWidth) };
  return (
    <HStack style={[styles.header, { marginTop: insets.top }]}>
      <HStack style={sideStyle}>{leading}</HStack>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <HStack justify="flex-end" style={sideStyle}>
        <HStack onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}>
          {trailing}
        </HStack>
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingHorizontal: SPACING.xs },
  title: { flexShrink: 1 },
});
