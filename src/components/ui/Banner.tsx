import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = {
  title: string;
  message?: string;
  icon?: IconComponent;
  color?: ColorName;
  action?: { label: string; onPress(): void };
};

export function Banner({ title, message, icon = CircleAlert, color = 'amber', action }: Props) {
  const theme = useTheme();
  return (
    <HStack gap="md" style={[styles.banner, { backgroundColor: theme.getTint(color) }]}>
      <Icon icon={icon} color={color} />
      <VStack accessible role="alert" isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </VStack>
      {action && <TextButton {...action} color={color} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
});
