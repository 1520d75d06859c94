import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the first visit loads the demo household', async ({ app, page }) => {
  await page.goto('/');

  await expect(app.findText('Weekly shop')).toBeVisible();
});

test('the data parameter replaces the stored data', async ({ app, page }) => {
  await page.goto('/?data=demo');
  await expect(app.findText('Weekly shop')).toBeVisible();

  await page.goto('/?data=empty');

  await expect(app.findText('No lists yet')).toBeVisible();
});

test('a reload keeps the changes made after a reset', async ({ app, page }) => {
  await page.goto('/?data=demo');
  await app.pressButton('Options for Weekly shop');
  await app.pressButton('Duplicate');
  await app.waitUntilStable();

  await page.reload();

  await expect(app.findText('Weekly shop (copy)')).toBeVisible();
});

test('only a wide window shows the control panel', async ({ app, page }) => {
  const controlPanel = page.getByLabel('Preview controls');
  await page.goto('/');
  await expect(app.findText('Weekly shop')).toBeVisible();
  await expect(controlPanel).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 900 });

  await expect(controlPanel).toBeVisible();
});
