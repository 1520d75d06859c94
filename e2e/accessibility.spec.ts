import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openScene, SCENE_NAMES, setColorScheme } from './scenes/scenes';

async function findViolations(app, colorScheme) {
  await setColorScheme(app, colorScheme);
  const { violations } = await new AxeBuilder({ page: app.page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const sceneName of SCENE_NAMES) {
  test(`${sceneName} has no accessibility violation`, async ({ app }) => {
    await openScene(app, sceneName);

    expect(await findViolations(app, 'light')).toEqual([]);
    expect(await findViolations(app, 'dark')).toEqual([]);
  });
}
