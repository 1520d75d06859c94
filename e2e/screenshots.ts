import { test } from '@playwright/test';

import { createAppDriver } from './createAppDriver';
import { openScene, SCENE_NAMES, setColorScheme } from './scenes/scenes';

const SMALL_VIEWPORT = { width: 320, height: 640 };

const DEVICES = [
  { name: 'english', language: 'en', query: 'locale=en-US' },
  { name: 'large-text', language: 'en', query: 'locale=en-US&fontScale=2' },
  {
    name: 'german',
    language: 'de',
    query: 'locale=de-DE&currency=EUR',
    viewport: SMALL_VIEWPORT,
  },
  {
    name: 'ukrainian',
    language: 'uk',
    query: 'locale=uk-UA&currency=UAH',
    viewport: SMALL_VIEWPORT,
  },
  {
    name: 'japanese',
    language: 'ja',
    query: 'locale=ja-JP&currency=JPY',
    viewport: SMALL_VIEWPORT,
  },
];

for (const device of DEVICES) {
  for (const sceneName of SCENE_NAMES) {
    test(`${device.name}/${sceneName}`, async ({ page }) => {
      if (device.viewport) await page.setViewportSize(device.viewport);
      const app = createAppDriver(page, device.language);
      await openScene(app, sceneName, device.query);

      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(app, colorScheme);
        await page.screenshot({
          path: `screenshots/${device.name}/${sceneName}-${colorScheme}.png`,
        });
      }
    });
  }
}
