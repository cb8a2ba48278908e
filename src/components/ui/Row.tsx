import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Omit<TouchableProps, 'children' | 'onPress'> & {
  title: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  subtitle?: ReactNode;
  /** A plain icon before the title, as in forms and settings. */
  icon?: IconComponent;
  /** Secondary text at the end, such as a field's current value. */
  value?: string;
  hasChevron?: boolean;
  onPress?(): void;
  /** Static content inside the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls beside the pressable area, which a screen reader can reach separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
};

export function Row({
  title,
  titleColor,
  isStruckThrough,
  subtitle,
  icon,
  value,
  hasChevron = false,
  onPress,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  style,
  ...touchableProps
}: RowProps) {
  const bodyStyle = [
    styles.body,
    leadingControl !== undefined && styles.bodyAfterControl,
    trailingControl !== undefined && styles.bodyBeforeControl,
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      {leading}
      <View style={[styles.labels, value !== undefined && styles.labelsBeforeValue]}>
        <Text
          variant="rowTitle"
          weight={icon ? 'medium' : 'semibold'}
          color={titleColor}
          isStruckThrough={isStruckThrough}
          numberOfLines={2}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? <RowSubtitle text={subtitle} /> : subtitle}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {leadingControl !== undefined && <View style={styles.leadingControl}>{leadingControl}</View>}
      {onPress ? (
        <Touchable
          aria-label={value === undefined ? undefined : `${title}, ${value}`}
          onPress={() => onPress()}
          style={bodyStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl !== undefined && (
        <View style={styles.trailingControl}>{trailingControl}</View>
      )}
    </View>
  );
}

function RowSubtitle({ text }: { text: string }) {
  if (text === '') return null;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  bodyAfterControl: { paddingLeft: SPACING.xxs },
  bodyBeforeControl: { paddingRight: SPACING.xxs },
  leadingControl: { paddingLeft: SPACING.xs },
  trailingControl: { paddingRight: SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  labels: { flexGrow: 1, flexShrink: 1 },
  labelsBeforeValue: { flexShrink: 0, maxWidth: '55%' },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
