import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';

import { TaskRow } from '@/components/planner/TaskRow';
import { useTaskList } from '@/components/planner/useTaskList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { getProjectSummary, type ProjectSummary } from '@/database/repositories/projectRepository';
import { sumLoggedSec } from '@/database/repositories/timerRepository';
import { formatLoggedTime } from '@/domain/time/formatTime';
import { useLocalNow } from '@/hooks/useClock';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { updateProject } from '@/services/planner/projects';

import { ProjectCard } from './ProjectCard';
import { PROJECT_STATUS_OPTIONS } from './projectLabels';

function ProjectOverview({ project, loggedSec }: { project: ProjectSummary; loggedSec: number }) {
  const runCommand = useRunCommand();
  return (
    <>
      <ProjectCard project={project} />
      {project.description !== '' && <Text color="textSecondary">{project.description}</Text>}
      <HStack gap="sm">
        <StatTile value={String(project.openCount)} label="Open" />
        <StatTile value={String(project.doneCount)} label="Done" />
        <StatTile value={formatLoggedTime(loggedSec)} label="Time logged" />
      </HStack>
      <SegmentedControl
        label="Status"
        options={PROJECT_STATUS_OPTIONS}
        value={project.status}
        onChange={(status) =>
          runCommand((tx) => updateProject(tx, project.id, { status }), {
            undoMessage: `Project is now ${status}`,
          })
        }
      />
    </>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { navigate } = useNavigation();
  const now = useLocalNow();
  const taskList = useTaskList({ type: 'project', projectId }, 'dueDate', now);
  const { openTasks = [], closedTasks = [] } = taskList.query.data ?? {};
  const query = useDatabaseQuery({
    key: ['projectOverview', projectId],
    topics: ['project', 'task', 'timer_session'],
    read: async (db) => ({
      project: await getProjectSummary(db, projectId),
      loggedSec: await sumLoggedSec(db, { projectId }),
    }),
  });
  const sections = [
    { key: 'open', header: { title: 'Tasks' }, items: openTasks },
    { key: 'closed', header: { title: 'Completed' }, items: closedTasks },
  ].filter(({ items }) => items.length > 0);
  const addTask = () => navigate('TaskEdit', { initialValues: { projectId } });

  return (
    <StackScreen
      title="Project"
      headerActions={
        <IconButton
          icon={Pencil}
          size={20}
          label="Edit project"
          onPress={() => navigate('ProjectEdit', { projectId })}
        />
      }
    >
      <QueryView query={query}>
        {(overview) => (
          <GroupedList
            header={<ProjectOverview {...overview} />}
            sections={sections}
            getKey={({ id }) => id}
            renderItem={(task) => <TaskRow task={{ ...task, projectName: null }} now={now} />}
            onEndReached={() => taskList.loadNextPage(openTasks.length + closedTasks.length)}
            empty={
              <QueryView query={taskList.query} isInline>
                {() => (
                  <EmptyState
                    icon={ListChecks}
                    color="indigo"
                    title="What’s the first step?"
                    hint="Tasks you add here count towards the progress."
                    action={{ label: 'Add task', onPress: addTask }}
                  />
                )}
              </QueryView>
            }
          />
        )}
      </QueryView>
      <Fab label="New task" onPress={addTask} />
    </StackScreen>
  );
}
