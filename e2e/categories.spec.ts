import { startCategoryDrag } from './categoriesDrag';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
  test,
} from './support/app';
import { getCenter, startTouch } from './support/touch';

/** Returns the month's total, in cents, on the row of the category or of Uncategorised. */
async function getTotal(page, name) {
  const text = await getButton(page, new RegExp(`^${name} (details|Categorise)`)).innerText();
  return Number(text.replace(/\D/g, ''));
}

async function selectAction(page, name, actionLabel) {
  await tapButton(page, `Actions for ${name}`);
  await tapButton(page, actionLabel);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: 'categories', seed: 'demo' });
  await tapButton(page, 'Food');
});

for (const { title, action, option, confirmLabel, target } of [
  {
    title: 'a merge',
    action: 'Merge into…',
    option: 'Dining out',
    confirmLabel: 'Merge into Dining out',
    target: 'Dining out',
  },
  {
    title: 'a delete with a replacement',
    action: 'Delete',
    option: 'Home',
    confirmLabel: 'Move and delete',
    target: 'Home',
  },
  {
    title: 'a delete without a replacement',
    action: 'Delete',
    option: 'Leave uncategorised',
    confirmLabel: 'Delete',
    target: 'Uncategorised',
  },
]) {
  test(`${title} moves the total to ${target}`, async ({ page }) => {
    const expectedTotal = (await getTotal(page, 'Cafés')) + (await getTotal(page, target));

    await selectAction(page, 'Cafés', action);
    if (action === 'Delete') await tapButton(page, 'All categories');
    await tapRadio(page, option);
    await expect(getVisibleText(page, /^\d+ transactions (move|become)/)).toBeVisible();
    await tapButton(page, confirmLabel);

    await expect(getButton(page, 'Cafés')).toBeHidden();
    expect(await getTotal(page, target)).toBe(expectedTotal);
  });
}

test('a merge is undone from Recent changes after a reload', async ({ page }) => {
  const expectedTotal = await getTotal(page, 'Health');
  await selectAction(page, 'Health', 'Merge into…');
  await tapRadio(page, 'Home');
  await tapButton(page, 'Merge into Home');
  await expect(page.getByRole('status')).toContainText('“Health” merged into “Home”');

  await page.reload();
  await tapButton(page, 'Recent changes');
  await tapButton(page, 'Undo: “Health” merged into “Home”');
  await tapButton(page, 'Back');

  expect(await getTotal(page, 'Health')).toBe(expectedTotal);
});

test('"Move to…" changes the parent', async ({ page }) => {
  const expectedTotal = (await getTotal(page, 'Food')) - (await getTotal(page, 'Cafés'));

  await selectAction(page, 'Cafés', 'Move to…');
  await tapRadio(page, 'Leisure');

  await expect.poll(() => getTotal(page, 'Food')).toBe(expectedTotal);
});

test('dropping a category on another changes its parent', async ({ page }) => {
  const expectedTotal = (await getTotal(page, 'Cafés')) + (await getTotal(page, 'Leisure'));

  const drag = await startCategoryDrag(page, 'Cafés', 'Leisure');
  await expect(getVisibleText(page, 'Into Leisure')).toBeVisible();
  await drag.endTouch();

  await expect.poll(() => getTotal(page, 'Leisure')).toBe(expectedTotal);
});

test('dropping a category at the edge of a sibling reorders it', async ({ page }) => {
  const getTop = async (name) => (await getButton(page, name).boundingBox()).y;

  const drag = await startCategoryDrag(page, 'Cafés', 'Groceries', -18);
  await expect(getVisibleText(page, 'Before Groceries')).toBeVisible();
  await drag.endTouch();

  await expect.poll(async () => (await getTop('Cafés')) < (await getTop('Groceries'))).toBe(true);
});

test('holding a dragged category at the bottom edge scrolls the tree', async ({ page }) => {
  const drag = await startCategoryDrag(page, 'Cafés', 'Home');

  await drag.moveTo({ x: 100, y: 775 });

  await expect(getVisibleText(page, 'After Travel')).toBeVisible();
  await drag.endTouch();
  await expect(page.getByRole('status')).toContainText('“Cafés” moved to the top level');
});

test('releasing a long press without moving neither moves nor opens the category', async ({
  page,
}) => {
  const touch = await startTouch(page, await getCenter(getButton(page, 'Cafés')));
  await expect(getVisibleText(page, 'Drag to move')).toBeVisible();

  await touch.endTouch();

  await tapButton(page, 'Recent changes');
  await expect(getVisibleText(page, 'No changes yet')).toBeVisible();
});
