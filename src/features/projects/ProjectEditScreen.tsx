import Calendar from 'lucide-react-native/icons/calendar';

import { ColorField } from '@/components/forms/ColorField';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PALETTE_NAMES } from '@/domain/palette';
import {
  projectFieldsSchema,
  type Project,
  type ProjectFields,
  type ProjectInput,
} from '@/domain/planner/project';
import { getSchemaDefaults } from '@/domain/records/fieldSchemas';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createProject, deleteProject, updateProject } from '@/services/planner/projects';

import { PROJECT_STATUS_OPTIONS } from './projectLabels';

type FormProps = { project: Project | null; initialValues?: Partial<ProjectInput> };

function ProjectForm({ project, initialValues }: FormProps) {
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const pickDate = useDatePicker();
  const { formatDay } = useFormatters();
  const form = useEditorForm<ProjectFields, ProjectFields>({
    schema: projectFieldsSchema,
    defaultValues: project ?? {
      ...getSchemaDefaults(projectFieldsSchema),
      name: '',
      ...initialValues,
    },
    onSubmit: (fields) =>
      execute(
        async (tx) =>
          project
            ? updateProject(
                tx,
                project.id,
                await resolveEditorChanges(tx, 'project', project, fields),
              )
            : createProject(tx, fields),
        { undoMessage: project ? 'Project saved' : 'Project added' },
      ),
  });
  const { values, setValues, getError } = form;

  async function changeTargetDate() {
    const options = { title: 'Target date', value: values.targetDate, clearLabel: 'No date' };
    const targetDate = await pickDate(options);
    if (targetDate !== undefined) setValues({ targetDate });
  }

  async function deleteAndClose({ id }: Project) {
    const undoMessage = 'Project deleted. Its tasks are kept.';
    if (await runCommand((tx) => deleteProject(tx, id), { undoMessage })) {
      form.closeEditorAndDetail('ProjectDetail');
    }
  }

  return (
    <StackScreen title={project ? 'Edit project' : 'New project'} isForm>
      <FormBody
        form={form}
        saveLabel="Save project"
        deleteAction={
          project && { label: 'Delete project', onPress: () => deleteAndClose(project) }
        }
      >
        <TextField
          label="Name"
          placeholder="What do you want to achieve?"
          autoFocus={!project}
          value={values.name}
          onChangeText={(name) => setValues({ name })}
          error={getError('name')}
        />
        <TextField
          label="Description"
          multiline
          value={values.description}
          onChangeText={(description) => setValues({ description })}
          error={getError('description')}
        />
        <RowGroup>
          <Row
            icon={Calendar}
            title="Target date"
            value={values.targetDate ? formatDay(values.targetDate) : 'None'}
            hasChevron
            onPress={changeTargetDate}
          />
        </RowGroup>
        <Section title="Status">
          <SegmentedControl
            label="Status"
            options={PROJECT_STATUS_OPTIONS}
            value={values.status}
            onChange={(status) => setValues({ status })}
          />
        </Section>
        <Section title="Colour">
          <ColorField
            label="Colour"
            names={PALETTE_NAMES}
            value={values.color}
            onChange={(color) => setValues({ color })}
          />
        </Section>
      </FormBody>
    </StackScreen>
  );
}

export function ProjectEditScreen({ route: { params } }: ScreenProps<'ProjectEdit'>) {
  return (
    <EditorLoader title="Edit project" type="project" id={params.projectId}>
      {(project) => <ProjectForm project={project} initialValues={params.initialValues} />}
    </EditorLoader>
  );
}
