import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme';

import { HStack } from './Stack';
import { Text } from './Text';

type Props = { title: ReactNode; leading: ReactNode; trailing?: ReactNode };

export function Header({ title, leading, trailing }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <HStack style={[styles.header, { marginTop: insets.top }]}>
      <HStack style={styles.side}>{leading}</HStack>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <HStack justify="flex-end" style={styles.side}>
        {trailing}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingHorizontal: SPACING.xs },
  side: { flexGrow: 1, flexBasis: SIZES.touchTarget },
  title: { flexShrink: 1 },
});
