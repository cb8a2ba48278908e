import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, StyleSheet } from 'react-native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/theme';

const EXAMPLES = [
  { recordType: 'transaction', text: 'Spent 12 on lunch' },
  { recordType: 'reminder', text: 'Remind me to call Mum at 6 tomorrow' },
  { recordType: 'habit', text: 'Read every weekday at 9pm as a habit' },
  { recordType: 'budget', text: 'How much did I spend this month?' },
  { recordType: 'task', text: 'What’s on tomorrow?' },
] as const;

export function ExamplePrompts({ onSelect }: { onSelect(text: string): void }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={Sparkles}
        title="What can I do for you?"
        hint="Ask in your own words. Nothing is saved until you confirm it."
      />
      <RowGroup>
        {EXAMPLES.map(({ recordType, text }) => (
          <Row
            key={text}
            title={text}
            leading={<IconTile {...RECORD_ICONS[recordType]} />}
            onPress={() => onSelect(text)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
