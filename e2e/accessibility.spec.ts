import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../src/theme/layout';
import { SCENES } from './scenes';
import { getButton, getCheckbox, openDevice, typeLine } from './support/device';
import { openScene } from './support/sceneDriver';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]';

const findAxeViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
};

const findSmallTargets = (page: Page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel),
      MIN_TARGET_SIZE,
    );

/** Returns the texts that are wider than their box or that cross the edge of the window. */
const findClippedTexts = (page: Page) =>
  page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(elements => {
      const isInHorizontalScroller = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement));
      return elements
        .filter(
          element =>
            !element.matches('input, textarea') &&
            !isInHorizontalScroller(element),
        )
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return (
            element.scrollWidth > element.clientWidth + 1 ||
            left < 0 ||
            right > innerWidth
          );
        })
        .map(element => element.textContent);
    });

// A row in mid-swipe is partly off screen by design.
const RESTING_SCENES = SCENES.filter(
  scene => !scene.name.startsWith('list-swipe'),
);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of RESTING_SCENES) {
  test(`${scene.name} meets WCAG AA in both themes, with large enough targets`, async ({
    page,
  }) => {
    await openScene(page, scene, 'en', 1);

    await expect.poll(() => findAxeViolations(page)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => findAxeViolations(page)).toEqual([]);
  });

  test(`${scene.name} clips no text in German at 200% on a 320 pt screen`, async ({
    page,
  }) => {
    await openScene(page, scene, 'de', 2);

    await page.setViewportSize({ width: 320, height: 568 });

    await expect.poll(() => findClippedTexts(page)).toEqual([]);
  });
}

test('the main button is in the bottom third of the screen', async ({
  page,
}) => {
  await openDevice(page);

  const box = (await getButton(page, 'What’s here?').boundingBox())!;

  expect(box.y).toBeGreaterThan((page.viewportSize()!.height * 2) / 3);
});

test('the main button stays directly above a keyboard that takes part of the height', async ({
  page,
}) => {
  const heightAboveKeyboard = 508;
  await openDevice(page);

  await page.setViewportSize({ width: 390, height: heightAboveKeyboard });

  await expect
    .poll(async () => {
      const box = (await getButton(page, 'What’s here?').boundingBox())!;
      return heightAboveKeyboard - (box.y + box.height);
    })
    .toBe(12);
});

test('with Reduce Motion, a check starts no animation', async ({ page }) => {
  await openDevice(page);
  await typeLine(page, 'milk, eggs');
  await page.evaluate(() =>
    addEventListener(
      'animationstart',
      () => (document.body.dataset.hasAnimated = 'true'),
    ),
  );

  await getCheckbox(page, 'Milk').click();
  await getButton(page, /^Milk, Clears/).waitFor();

  await expect(page.locator('body')).not.toHaveAttribute('data-has-animated');
});
