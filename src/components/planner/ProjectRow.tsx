import Folder from 'lucide-react-native/icons/folder';

import { useRecord } from '@/hooks/useRecords';

import { useProjectPicker } from './useProjectPicker';
import { Row } from '../ui/Row';

export function ProjectRow({
  projectId,
  onChange,
}: {
  projectId: string | null;
  onChange(projectId: string | null): void;
}) {
  const pickProject = useProjectPicker();
  const project = useRecord('project', projectId).data;

  async function changeProject() {
    const selectedId = await pickProject(projectId);
    if (selectedId !== undefined) onChange(selectedId);
  }

  return (
    <Row
      icon={Folder}
      title="Project"
      value={project?.name ?? 'None'}
      hasChevron
      onPress={changeProject}
    />
  );
}
