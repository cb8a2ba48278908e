import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { fillField, openTab, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';

async function renderProjectDetail() {
  const context = await renderApp();
  const { id } = await context.seedRecord('project', { name: 'Trip' });
  for (const status of ['open', 'done', 'cancelled']) {
    await context.seedRecord('task', { title: `The ${status} task`, status, projectId: id });
  }
  await openTab('Projects');
  await pressButton(/^Trip,/);
  return context;
}

describe('ProjectsScreen', () => {
  it('creates a project from the empty state', async () => {
    await renderApp();
    await openTab('Projects');

    await pressButton('Add project');
    await fillField('Name', 'Trip');
    await pressButton('Save project');

    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  it('undoes adding a project', async () => {
    await renderApp();
    await openTab('Projects');
    await pressButton('Add project');
    await fillField('Name', 'Trip');
    await pressButton('Save project');
    await screen.findByText('0%');

    await pressButton('Undo');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('lists a paused project under Paused only', async () => {
    await renderProjectDetail();
    await pressElement('radio', 'Paused');
    await pressButton('Back');
    await screen.findByText('No active projects');

    await pressElement('radio', 'Paused');

    expect(await screen.findByText('Trip')).toBeOnTheScreen();
  });
});

describe('ProjectDetailScreen', () => {
  it('leaves cancelled tasks out of the progress', async () => {
    await renderProjectDetail();

    expect(await screen.findByText('1 of 2 tasks')).toBeOnTheScreen();
  });

  it('adds a task to the project', async () => {
    await renderProjectDetail();

    await pressButton('New task');
    await fillField('Title', 'Book ferry');
    await pressButton('Save task');

    expect(await screen.findByText('1 of 3 tasks')).toBeOnTheScreen();
  });
});

describe('ProjectEditScreen', () => {
  it('renames a project', async () => {
    await renderProjectDetail();

    await pressButton('Edit project');
    await fillField('Name', 'Summer trip');
    await pressButton('Save project');

    expect(await screen.findByText('Summer trip')).toBeOnTheScreen();
  });

  it('deletes a project and keeps its tasks', async () => {
    const { db } = await renderProjectDetail();

    await pressButton('Edit project');
    await pressButton('Delete project');

    await screen.findByText('No projects yet');
    expect(await listRecords(db, 'task')).toHaveLength(3);
  });
});
