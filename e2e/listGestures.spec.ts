import { expect, test, type Page } from '@playwright/test';
import {
  dragRow,
  getButton,
  getCheckbox,
  openDevice,
  typeLine,
} from './support/device';

const LONG_LIST =
  'apples, pears, plums, kiwis, limes, mangoes, onions, leeks, carrots, beets, rice, pasta, flour, sugar, salt, tea, coffee, jam, honey, butter, cheese, yogurt, eggs, ham';

const getLeftEdge = async (page: Page, name: string) =>
  (
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .boundingBox()
  )?.x;

const getTopEdge = async (page: Page, name: string) =>
  (await getButton(page, name).boundingBox())?.y;

test.beforeEach(({ page }) => openDevice(page));

test.describe('with a short list', () => {
  test.beforeEach(({ page }) => typeLine(page, 'milk, eggs'));

  test('a swipe to the right checks the item', async ({ page }) => {
    await dragRow(getButton(page, 'Milk'), 140);

    await expect(getButton(page, 'Milk, Clears in 48 hours')).toBeVisible();
  });

  test('a swipe to the left deletes the item', async ({ page }) => {
    await dragRow(getButton(page, 'Milk'), -140);

    await expect(page.getByText('Deleted “Milk”')).toBeVisible();
    await expect(getCheckbox(page, 'Milk')).toBeHidden();
  });

  test('undo brings a deleted item back', async ({ page }) => {
    await dragRow(getButton(page, 'Milk'), -140);
    await expect(getCheckbox(page, 'Milk')).toBeHidden();

    await getButton(page, 'Undo').click();

    await expect(getCheckbox(page, 'Milk')).not.toBeChecked();
  });

  test('undo reopens a checked item', async ({ page }) => {
    await getCheckbox(page, 'Milk').click();
    await page.getByRole('heading', { name: 'Purchased' }).waitFor();

    await getButton(page, 'Undo').click();

    await expect(page.getByRole('heading', { name: 'Purchased' })).toBeHidden();
  });

  test('a swiped row returns to its resting position', async ({ page }) => {
    await getButton(page, 'Eggs').hover();
    const restingEdge = await getLeftEdge(page, 'Eggs');

    await dragRow(getButton(page, 'Milk'), 140);

    await page.getByRole('heading', { name: 'Purchased' }).waitFor();
    await expect.poll(() => getLeftEdge(page, 'Milk')).toBe(restingEdge);
  });

  test('a short swipe neither changes nor opens the item', async ({ page }) => {
    await dragRow(getButton(page, 'Milk'), 24);

    await expect(page.getByText('Got it')).toBeHidden();
    await expect(getCheckbox(page, 'Milk')).not.toBeChecked();
  });

  test('a mostly vertical drag does not swipe', async ({ page }) => {
    await dragRow(getButton(page, 'Milk'), 140, 260);

    await expect(page.getByText('Got it')).toBeHidden();
    await expect(getCheckbox(page, 'Milk')).not.toBeChecked();
  });
});

test.describe('with a list longer than the screen', () => {
  test.beforeEach(async ({ page }) => {
    await typeLine(page, LONG_LIST);
    await getButton(page, 'Apples').hover();
  });

  test('a new item is brought into view', async ({ page }) => {
    await typeLine(page, 'stamps');

    await expect(getCheckbox(page, 'Stamps')).toBeInViewport({ ratio: 1 });
  });

  test('checking an item keeps the scroll position', async ({ page }) => {
    await page.mouse.wheel(0, 500);
    await expect(getButton(page, 'Sugar')).toBeInViewport();
    await getButton(page, 'Pasta').hover();
    const topEdge = await getTopEdge(page, 'Pasta');

    await getCheckbox(page, 'Sugar').click();

    await expect(getButton(page, 'Sugar')).toBeHidden();
    expect(await getTopEdge(page, 'Pasta')).toBe(topEdge);
  });
});
