import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '../../dev/preview/previewDevice';
import type { Scenario } from '../../dev/preview/scenario';

export const getDeviceQuery = (scenario: Partial<Scenario>, device = 'a') =>
  new URLSearchParams({ device, scenario: JSON.stringify(scenario) });

/** Opens the app without the control panel, and waits for its first screen. */
export const openDevice = async (
  page: Page,
  scenario: Partial<Scenario> = {},
  device = 'a',
) => {
  await page.goto(`/app?${getDeviceQuery(scenario, device)}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
};

export const changeScenario = (page: Page, changes: Partial<Scenario>) =>
  page.evaluate(state => window.device.scenario.setState(state), changes);

export const openLink = (page: Page, url: string) =>
  page.evaluate(link => window.device.fakes.system.openLink(link), url);

type Root = Pick<Page, 'getByRole'>;

export const getButton = (root: Root, name: string | RegExp) =>
  root.getByRole('button', { name, exact: true });

export const getCheckbox = (root: Root, name: string) =>
  root.getByRole('checkbox', { name, exact: true });

export const getQuickAddField = (root: Root) =>
  root.getByRole('textbox', { name: 'Add items' });

export const typeLine = async (root: Root, text: string) => {
  await getQuickAddField(root).fill(text);
  await getQuickAddField(root).press('Enter');
};

/** Presses the middle of `target` and moves the pointer, without releasing it. */
export const startDrag = async (
  target: Locator,
  deltaX: number,
  deltaY = 0,
) => {
  await target.hover();
  const { mouse } = target.page();
  const box = (await target.boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 12 });
};

export const dragRow = async (target: Locator, deltaX: number, deltaY = 0) => {
  await startDrag(target, deltaX, deltaY);
  await target.page().mouse.up();
};
