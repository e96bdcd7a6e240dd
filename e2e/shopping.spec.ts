import { expect, test } from '@playwright/test';
import { REAL_POSITIONS } from '../dev/preview/places';
import {
  getButton,
  getCheckbox,
  getQuickAddField,
  openDevice,
  typeLine,
} from './support/device';

const position = REAL_POSITIONS['Pharmacy: Apteekki Bulevardia'];

test.beforeEach(({ page }) => openDevice(page, { position }));

test('a real pharmacy is shown by name with only the items that it sells', async ({
  page,
}) => {
  await typeLine(page, 'milk, ibuprofen, batteries');

  await getButton(page, 'What’s here?').click();

  await expect(
    page.getByRole('heading', { name: 'Apteekki Bulevardia' }),
  ).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([
    /Ibuprofen/,
    /Batteries/,
  ]);
});

test('an item checked in the store is purchased on the list', async ({
  page,
}) => {
  await typeLine(page, 'milk, ibuprofen');
  await getButton(page, 'What’s here?').click();
  await page.getByText('Not this store?').waitFor();

  await getCheckbox(page, 'Ibuprofen').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Ibuprofen, Clears in 48 hours')).toBeVisible();
});

test('the list survives a reload', async ({ page }) => {
  await typeLine(page, 'milk, 2 stamps');
  await getCheckbox(page, 'Milk').click();

  await openDevice(page, { network: 'offline' });

  await expect(getCheckbox(page, 'Milk')).toBeChecked();
  await expect(getButton(page, 'Stamps, 2')).toBeVisible();
});

test('device storage holds no coordinate after a detection', async ({
  page,
}) => {
  await typeLine(page, 'ibuprofen');
  await getButton(page, 'What’s here?').click();
  await page.getByText('Apteekki Bulevardia').waitFor();

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedText).toContain('Ibuprofen');
  expect(storedText).not.toMatch(/60\.16\d\d|24\.93\d\d|Apteekki/);
});

test('the field has focus on launch and keeps it after Return', async ({
  page,
}) => {
  await page.keyboard.type('milk');
  await page.keyboard.press('Enter');

  await expect(getCheckbox(page, 'Milk')).toBeVisible();
  await expect(getQuickAddField(page)).toBeFocused();
  await expect(getQuickAddField(page)).toBeEmpty();
});

test('a pasted list becomes one item per line', async ({ page }) => {
  await page.keyboard.insertText('- dill\r\n2. [ ] stamps');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Added 2')).toBeVisible();
});
