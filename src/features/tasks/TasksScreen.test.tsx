import { screen, waitFor } from '@testing-library/react-native';

import { getAllDaySchedule } from '@/domain/planner/task';
import { createTask } from '@/services/planner/tasks';
import { sortByListPosition } from '@dev/testing/listPosition';
import { fillField, openTab, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function renderTasks(...inputs) {
  const context = await createTestContext();
  for (const input of inputs) await context.execute(createTask, input);
  await renderApp(context);
  await openTab('Tasks');
  return context;
}

function expectTitles(expectedTitles) {
  return waitFor(() => {
    const checkboxes = sortByListPosition(screen.getAllByRole('checkbox'));
    const labels = checkboxes.map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expectedTitles.map((title) => `Complete ${title}`));
  });
}

const OVERDUE_TASK = { title: 'Late', ...getAllDaySchedule('2027-03-15') };
const TODAY_TASK = { title: 'Current', ...getAllDaySchedule('2027-03-17') };
const FUTURE_TASK = { title: 'Urgent', ...getAllDaySchedule('2027-03-30'), priority: 3 };

describe('TasksScreen', () => {
  it('shows a task added from the empty state in the list and on today in the calendar', async () => {
    await renderTasks();
    await screen.findByText('No tasks yet');

    await pressButton('Add task');
    await fillField('Title', 'Pay rent');
    await pressButton('Save task');

    await expectTitles(['Pay rent']);
    await openTab('Calendar');
    expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
  });

  it.each([
    ['Today', ['Late', 'Current']],
    ['Overdue', ['Late']],
  ])('filters by %s', async (filterName, expectedTitles) => {
    await renderTasks(OVERDUE_TASK, TODAY_TASK, FUTURE_TASK);

    await pressElement('radio', filterName);

    await expectTitles(expectedTitles);
  });

  it('filters by project', async () => {
    const { seedRecord } = await renderTasks(TODAY_TASK);
    const project = await seedRecord('project', { name: 'Trip' });
    await seedRecord('task', { title: 'Book ferry', projectId: project.id });
    await expectTitles(['Current', 'Book ferry']);

    await pressButton('Project');
    await pressElement('radio', 'Trip');

    await expectTitles(['Book ferry']);
  });

  it('sorts by priority', async () => {
    await renderTasks(TODAY_TASK, FUTURE_TASK);

    await pressButton('Sort tasks');
    await pressElement('radio', 'Priority');

    await expectTitles(['Urgent', 'Current']);
  });

  it('lists a checked task under Completed', async () => {
    await renderTasks(TODAY_TASK);

    await pressElement('checkbox', 'Complete Current');
    await pressButton('Show completed');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  it('moves overdue tasks to today', async () => {
    await renderTasks(OVERDUE_TASK, TODAY_TASK);

    await pressButton('Move to today');

    expect(await screen.findByText('2 open')).toBeOnTheScreen();
  });
});
