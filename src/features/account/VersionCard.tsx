import Trash2 from 'lucide-react-native/icons/trash-2';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeader';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

import type { VersionDescription } from './describeVersion';

type Props = { title: string; version: VersionDescription };

export function VersionCard({ title, version: { editedAt, isDeleted, fields } }: Props) {
  const { formatDateTime } = useFormatters();
  return (
    <Section title={title} detail={formatDateTime(editedAt)}>
      <Card>
        <VStack gap="md">
          {isDeleted && (
            <VStack align="flex-start">
              <Badge label="Deleted" icon={Trash2} color="red" />
            </VStack>
          )}
          {fields.length === 0 && <Text color="textSecondary">Same content in both versions</Text>}
          {fields.map(({ label, text }) => (
            <VStack key={label} gap="xxs">
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </VStack>
          ))}
        </VStack>
      </Card>
    </Section>
  );
}
