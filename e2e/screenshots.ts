// Writes screenshots/<display>/<scene>.png. Filter with `npm run screenshots -- --grep dark/list`.
import { test } from '@playwright/test';
import { SCENES } from './scenes';
import { DISPLAYS } from './support/displays';
import { openScene } from './support/sceneDriver';

// Longer than the hold after a check plus the slide that follows it.
const ANIMATION_TIME_MS = 1200;

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  const { viewport, colorScheme, language, textScale } = display;

  test.describe(() => {
    test.use({ viewport, colorScheme, deviceScaleFactor: 2 });

    for (const scene of SCENES) {
      const name = `${displayName}/${scene.name}`;
      test(name, async ({ page }) => {
        await openScene(page, scene, language, textScale);
        await page.waitForTimeout(ANIMATION_TIME_MS);
        await page.screenshot({ path: `screenshots/${name}.png` });
      });
    }
  });
}
