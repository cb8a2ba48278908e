import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { CardList } from '@/components/ui/CardList';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { QueryView } from '@/components/ui/QueryView';
import { Toolbar } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { listProjectSummaries } from '@/database/repositories/projectRepository';
import type { Project } from '@/domain/planner/project';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ProjectCard } from './ProjectCard';
import { PROJECT_STATUS_OPTIONS } from './projectLabels';

export function ProjectsScreen() {
  const { navigate } = useNavigation();
  const [status, setStatus] = useState<Project['status']>('active');
  const query = useDatabaseQuery({
    key: ['projectSummaries'],
    topics: ['project', 'task'],
    read: listProjectSummaries,
  });

  function addProject() {
    setStatus('active');
    navigate('ProjectEdit', {});
  }

  return (
    <VStack isFlexible>
      <Toolbar>
        <ChipRadioGroup
          isFullBleed
          options={PROJECT_STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <QueryView query={query}>
        {(projects) => (
          <CardList
            items={projects.filter((project) => project.status === status)}
            getKey={({ id }) => id}
            renderItem={(project) => (
              <ProjectCard
                project={project}
                onPress={() => navigate('ProjectDetail', { projectId: project.id })}
              />
            )}
            empty={
              <EmptyState
                icon={Folder}
                color="violet"
                title={projects.length === 0 ? 'No projects yet' : `No ${status} projects`}
                hint="Break a long-term goal into tasks."
                action={{ label: 'Add project', onPress: addProject }}
              />
            }
          />
        )}
      </QueryView>
      <Fab label="New project" onPress={addProject} />
    </VStack>
  );
}
