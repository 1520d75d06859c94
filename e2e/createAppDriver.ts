import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

export type AppDriver = ReturnType<typeof createAppDriver>;

function createTranslator(language: string) {
  const translation = JSON.parse(
    readFileSync(
      path.join(__dirname, `../app/i18n/locales/${language}.json`),
      'utf8',
    ),
  );
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n.t;
}

/** Resolves once the page has not changed for longer than the app defers any work. */
function waitForStableDom() {
  const idleTimeMs = 600;
  return new Promise(resolve => {
    let timer = setTimeout(resolve, idleTimeMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleTimeMs);
    }).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
  });
}

/** Operates the preview by role and accessible name, as a user would. */
export function createAppDriver(page: Page, language = 'en') {
  const findElement = (role, name) =>
    page.locator('#phone').getByRole(role, { name, exact: true }).first();

  return {
    page,
    t: createTranslator(language),
    findElement,
    findText: text =>
      page
        .locator('#phone')
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .last(),
    pressButton: name => findElement('button', name).click(),
    pressElement: (role, name) => findElement(role, name).click(),
    fillField: (name, text) =>
      findElement('textbox', name)
        .or(findElement('searchbox', name))
        .fill(text),
    waitUntilStable: () => page.evaluate(waitForStableDom),
    async pickFile(buttonName, content) {
      const fileChooser = page.waitForEvent('filechooser');
      await findElement('button', buttonName).click();
      await (
        await fileChooser
      ).setFiles({
        name: 'file.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from(content),
      });
    },
    async downloadFile(buttonName) {
      const download = page.waitForEvent('download');
      await findElement('button', buttonName).click();
      return readFileSync(await (await download).path(), 'utf8');
    },
  };
}
