import { expect, test, type Locator } from '@playwright/test';
import {
  getButton,
  getCheckbox,
  getQuickAddField,
  openDevice,
  typeLine,
} from './support/device';

const MAX_TAB_COUNT = 30;

/** Moves focus to `target` with the Tab key alone, then presses `key`. */
const pressByKeyboard = async (target: Locator, key: string) => {
  const { keyboard } = target.page();
  await target.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await target.evaluate(element => element === document.activeElement)) {
      break;
    }
    await keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
};

test.use({ viewport: { width: 1024, height: 768 } });

test.beforeEach(async ({ page }) => {
  await openDevice(page, { stores: 'pharmacy' });
  await typeLine(page, 'milk, stamps');
});

test('the item opens beside the list', async ({ page }) => {
  await getButton(page, 'Milk').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Milk');
  await expect(getCheckbox(page, 'Stamps')).toBeInViewport();
});

test('selecting another item asks before it discards an edit', async ({
  page,
}) => {
  await getButton(page, 'Milk').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Lactose-free');

  await getButton(page, 'Stamps').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Stamps',
  );
});

test('narrowing the window keeps an edit in progress', async ({ page }) => {
  await getButton(page, 'Milk').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Lactose-free');

  await page.setViewportSize({ width: 500, height: 768 });

  await expect(getQuickAddField(page)).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Lactose-free',
  );
});

test('the keyboard alone checks an item', async ({ page }) => {
  await pressByKeyboard(getCheckbox(page, 'Milk'), 'Space');

  await expect(getButton(page, /^Milk, Clears/)).toBeVisible();
});

test('the keyboard alone deletes an item', async ({ page }) => {
  await pressByKeyboard(getButton(page, 'Milk'), 'Enter');
  await pressByKeyboard(getButton(page, 'Delete'), 'Enter');

  await expect(getCheckbox(page, 'Milk')).toBeHidden();
});
