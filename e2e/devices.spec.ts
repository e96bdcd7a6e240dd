import { expect, test, type Page } from '@playwright/test';
import {
  changeScenario,
  getButton,
  getCheckbox,
  getDeviceQuery,
  openDevice,
  typeLine,
} from './support/device';

/** Opens device B, which shares the cloud account of the pages in the same browser context. */
const openSecondDevice = async (page: Page) => {
  const secondPage = await page.context().newPage();
  await openDevice(secondPage, {}, 'b');
  return secondPage;
};

test.describe('two devices and the real server', () => {
  test.beforeEach(async ({ page }) => {
    await openDevice(page);
    await typeLine(page, 'milk');
    await page.getByText('1 to get · Synced').waitFor();
  });

  test('a check on one device shows on the other within 10 s', async ({
    page,
  }) => {
    const secondPage = await openSecondDevice(page);
    await getCheckbox(secondPage, 'Milk').waitFor();

    await getCheckbox(page, 'Milk').click();

    await expect(getButton(secondPage, 'Milk, Clears in 48 hours')).toBeVisible(
      { timeout: 10_000 },
    );
  });

  test('a change made offline arrives after reconnecting', async ({ page }) => {
    const secondPage = await openSecondDevice(page);
    await changeScenario(page, { network: 'offline' });
    await typeLine(page, 'stamps');
    await page.getByText('1 change waiting').waitFor();

    await changeScenario(page, { network: 'online' });

    await expect(getCheckbox(secondPage, 'Stamps')).toBeVisible();
  });

  test('a device on another account joins by typing the code', async ({
    page,
    browser,
  }) => {
    await getButton(page, 'Settings').click();
    await getButton(page, /^Link a device/).click();
    const code = await page.getByText(/^\w{4}-\w{4}-/).innerText();
    const otherPage = await browser.newPage();
    await openDevice(otherPage);
    await typeLine(otherPage, 'stamps');

    await getButton(otherPage, 'Settings').click();
    await getButton(otherPage, /^Link a device/).click();
    await otherPage.getByRole('radio', { name: 'Enter code' }).click();
    await otherPage
      .getByRole('textbox', { name: 'Code' })
      .fill(code.toLowerCase());
    await getButton(otherPage, 'Link this device').click();
    await getButton(otherPage, 'Link and merge').click();
    await getButton(otherPage, 'Done').click();

    await expect(otherPage.getByText('2 to get · Synced')).toBeVisible();
    await otherPage.close();
  });
});

test.describe('the watch in the control panel', () => {
  test.use({ viewport: { width: 1300, height: 920 } });

  const getPhone = (page: Page) => page.frameLocator('iframe');
  const getWatch = (page: Page) => page.getByRole('region', { name: 'Watch' });

  test.beforeEach(async ({ page }) => {
    await page.goto(`/?${getDeviceQuery({})}`);
    await typeLine(getPhone(page), 'milk, ibuprofen');
    await getPhone(page).getByText('2 to get · Synced').waitFor();
  });

  test('a check on the watch reaches the phone and a second device', async ({
    page,
  }) => {
    const secondPage = await openSecondDevice(page);
    await getButton(getWatch(page), 'What’s here?').click();

    await getCheckbox(getWatch(page), 'Ibuprofen').click();

    await expect(getButton(getPhone(page), /^Ibuprofen, Clears/)).toBeVisible();
    await expect(getButton(secondPage, /^Ibuprofen, Clears/)).toBeVisible();
  });

  test('an item added elsewhere shows on the watch while the phone is in the background', async ({
    page,
  }) => {
    const secondPage = await openSecondDevice(page);
    await page.getByLabel('App state').selectOption('background');
    await typeLine(secondPage, 'aspirin');
    await secondPage.getByText('3 to get · Synced').waitFor();

    await getButton(getWatch(page), 'What’s here?').click();

    await expect(getCheckbox(getWatch(page), 'Aspirin')).toBeVisible();
  });

  test('dictated text is added on the phone', async ({ page }) => {
    await getWatch(page).getByLabel('Dictate').fill('eggs and stamps');

    await getWatch(page).getByLabel('Dictate').press('Enter');

    await expect(getPhone(page).getByText('4 to get')).toBeVisible();
  });
});
