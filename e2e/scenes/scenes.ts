import type { AppDriver } from '../createAppDriver';
import { HOUSEHOLD_SCENES } from './householdScenes';
import { LIST_SCENES } from './listScenes';
import { TOOL_SCENES } from './toolScenes';

const SCENES = { ...LIST_SCENES, ...HOUSEHOLD_SCENES, ...TOOL_SCENES };

export const SCENE_NAMES = Object.keys(SCENES);

export async function openScene(
  app: AppDriver,
  sceneName: string,
  deviceQuery = '',
) {
  const [query, ...steps] = SCENES[sceneName];
  await app.page.goto(`/?${query}&${deviceQuery}`);
  await app.findElement('heading', /./).waitFor();
  for (const runStep of steps) await runStep(app);
}

export async function setColorScheme(
  app: AppDriver,
  colorScheme: 'light' | 'dark',
) {
  await app.page.emulateMedia({ colorScheme });
  await app.waitUntilStable();
}
