import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ProposalState } from '@/domain/agent/proposalState';
import { createStyles, RADIUS, SPACING, type ColorName } from '@/theme';

import type { ProposalDescription } from './proposalDescription';

// A longer value is set as a paragraph under its label.
const MAX_INLINE_VALUE_LENGTH = 60;

const STATE_COLORS: Record<ProposalState, Record<'icon' | 'status' | 'text', ColorName>> = {
  pending: { icon: 'accent', status: 'textSecondary', text: 'text' },
  confirmed: { icon: 'green', status: 'green', text: 'text' },
  edited: { icon: 'green', status: 'green', text: 'textSecondary' },
  cancelled: { icon: 'textSecondary', status: 'textSecondary', text: 'textSecondary' },
  expired: { icon: 'textSecondary', status: 'amber', text: 'textSecondary' },
};

function FieldRow({ label, value, color }: { label: string; value: string; color: ColorName }) {
  const styles = useStyles();
  const isInline = value.length <= MAX_INLINE_VALUE_LENGTH;
  return (
    <View accessible style={isInline && styles.inlineRow}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text weight="medium" color={color} style={isInline && styles.inlineValue}>
        {value}
      </Text>
    </View>
  );
}

type Props = {
  description: ProposalDescription;
  state: ProposalState;
  statusText: string;
  children?: ReactNode;
};

export function ProposalCard({ description, state, statusText, children }: Props) {
  const styles = useStyles();
  const { recordType, title, figure, rows } = description;
  const colors = STATE_COLORS[state];
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, state === 'pending' && styles.pending]}
    >
      <HStack gap="sm" justify="space-between" isWrapping>
        <HStack gap="md" style={styles.heading}>
          <IconTile icon={RECORD_ICONS[recordType].icon} color={colors.icon} />
          <VStack style={styles.heading}>
            <Text variant="rowTitle" color={colors.text}>
              {title}
            </Text>
            <Text variant="caption" color={colors.status} isTabular>
              {statusText}
            </Text>
          </VStack>
        </HStack>
        {figure !== undefined && (
          <Text variant="title" color={colors.text} style={styles.heading}>
            {figure}
          </Text>
        )}
      </HStack>
      <VStack gap="sm">
        {Object.entries(rows).map(([label, value]) =>
          value ? <FieldRow key={label} label={label} value={value} color={colors.text} /> : null,
        )}
      </VStack>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  pending: { borderColor: colors.accent },
  heading: { flexShrink: 1 },
  inlineRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg },
  inlineValue: { flex: 1, textAlign: 'right' },
}));
