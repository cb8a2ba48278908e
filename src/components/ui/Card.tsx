import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A padded surface. With `onPress` it is one button, so it must not contain other controls. */
export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
