import Folder from 'lucide-react-native/icons/folder';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/Progress';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ProjectSummary } from '@/database/repositories/projectRepository';
import { calculateProjectProgress } from '@/domain/planner/project';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useClock';

import { describeTargetDate } from './projectLabels';

export function ProjectCard({ project, onPress }: { project: ProjectSummary; onPress?(): void }) {
  const { name, color, doneCount, openCount, nextTaskTitle } = project;
  const target = describeTargetDate(project, useToday());
  const fraction = calculateProjectProgress(project);
  const percentLabel = `${Math.min(Math.round(fraction * 100), openCount > 0 ? 99 : 100)}%`;
  const countLabel = `${doneCount} of ${formatCount(doneCount + openCount, 'task')}`;
  const noNextTaskLabel = doneCount > 0 ? 'Every task is done' : 'No tasks yet';

  return (
    <Card onPress={onPress} accessibilityLabel={`${name}, ${countLabel} done, ${target.label}`}>
      <HStack gap="md">
        <IconTile icon={Folder} color={color} />
        <VStack isFlexible>
          <Text variant="heading" numberOfLines={onPress ? 2 : undefined}>
            {name}
          </Text>
          <Text variant="caption" color={target.color}>
            {target.label}
          </Text>
        </VStack>
        <Text variant="rowTitle" color={color} isTabular>
          {percentLabel}
        </Text>
      </HStack>
      <ProgressBar label={`${name} progress`} fraction={fraction} color={color} />
      <HStack gap="md">
        <VStack isFlexible>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {nextTaskTitle === null ? noNextTaskLabel : `Next: ${nextTaskTitle}`}
          </Text>
        </VStack>
        {doneCount + openCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {countLabel}
          </Text>
        )}
      </HStack>
    </Card>
  );
}
