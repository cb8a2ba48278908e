import { startCategoryDrag } from './categoriesDrag';
import { getButton, getField, openApp, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';

test('category tree', async ({ page }) => {
  await openApp(page, { path: 'categories', seed: 'demo' });
  await tapButton(page, 'Food');
  await captureScreen(page, 'categories');
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Cafés' }).tap();
  await page.getByRole('checkbox', { name: 'Dining out' }).tap();
  await captureScreen(page, 'categories-selection');
  await tapButton(page, 'Merge');
  await tapRadio(page, 'Groceries');
  await captureScreen(page, 'categories-merge-several');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Done');
  await tapButton(page, 'Search categories');
  await getField(page, 'Category name').fill('out');
  await captureScreen(page, 'categories-search');
  await getField(page, 'Category name').fill('yacht');
  await captureScreen(page, 'categories-no-results');
});

test('category drag', async ({ page }) => {
  await openApp(page, { path: 'categories', seed: 'demo' });
  await tapButton(page, 'Food');
  const nestingDrag = await startCategoryDrag(page, 'Cafés', 'Leisure');
  await captureScreen(page, 'categories-drag', { isMidGesture: true });
  await nestingDrag.endTouch('touchCancel');
  const reorderingDrag = await startCategoryDrag(page, 'Cafés', 'Groceries', -20);
  await captureScreen(page, 'categories-drag-reorder', { isMidGesture: true });
  await reorderingDrag.endTouch('touchCancel');
  await startCategoryDrag(page, 'Food', 'Cafés');
  await captureScreen(page, 'categories-drag-refused', { isMidGesture: true });
});

test('category merge, delete and recent changes', async ({ page }) => {
  await openApp(page, { path: 'categories', seed: 'demo' });
  await tapButton(page, 'Food');
  await tapButton(page, 'Actions for Cafés');
  await captureScreen(page, 'categories-menu');
  await tapButton(page, 'Merge into…');
  await captureScreen(page, 'category-picker');
  await tapRadio(page, 'Dining out');
  await captureScreen(page, 'categories-merge');
  await tapButton(page, 'Merge into Dining out');
  await tapButton(page, 'Actions for Leisure');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'categories-delete');
  await page.getByRole('checkbox', { name: /^Delete 2 subcategories/ }).tap();
  await tapButton(page, 'All categories');
  await captureScreen(page, 'categories-delete-all');
  await tapRadio(page, 'Shopping');
  await captureScreen(page, 'categories-delete-preview');
  await tapButton(page, 'Move and delete');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Recent changes');
  await captureScreen(page, 'category-changes');
});

test('category detail, editor and uncategorised', async ({ page }) => {
  await openApp(page, { path: 'categories', seed: 'demo' });
  await tapButton(page, /^Food details/);
  await captureScreen(page, 'category-detail');
  await tapButton(page, 'Edit category');
  await captureScreen(page, 'category-edit');
  await getField(page, 'Name').fill(
    'Food, drink and everything else that ends up in the kitchen '.repeat(4).slice(0, 200),
  );
  await tapButton(page, 'Save category');
  await tapButton(page, 'Back');
  await captureScreen(page, 'categories-long-name');
  await getButton(page, /^Uncategorised/).tap();
  await page.getByRole('checkbox', { name: /^Parcel/ }).tap();
  await captureScreen(page, 'categories-uncategorised');
});

test('empty categories', async ({ page }) => {
  await openApp(page, { path: 'categories' });
  await captureScreen(page, 'categories-empty');
  await tapButton(page, 'Recent changes');
  await captureScreen(page, 'category-changes-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Preview the default set');
  await captureScreen(page, 'categories-defaults');
});
