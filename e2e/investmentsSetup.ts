import type { Page } from '@playwright/test';

import { getField } from './support/app';

type HoldingTexts = Record<'symbol' | 'quantity' | 'cost' | 'price', string>;

export async function fillHoldingForm(page: Page, { symbol, quantity, cost, price }: HoldingTexts) {
  await getField(page, 'Symbol').fill(symbol);
  await getField(page, 'Quantity').fill(quantity);
  await getField(page, 'Total cost').fill(cost);
  await getField(page, 'Current price per unit').fill(price);
}
