import type { AppDriver } from '../createAppDriver';

export type Step = (app: AppDriver) => Promise<unknown>;

/** The preview's URL query, then the steps that reach one screen or state. */
export type Scenes = Record<string, [query: string, ...steps: Step[]]>;

/** `label` is a translation key, or a pattern for the user's own text. */
function getName(app: AppDriver, label: string | RegExp, values?: object) {
  return typeof label === 'string' ? app.t(label, { ...values }) : label;
}

export const pressButton =
  (label, values?): Step =>
  app =>
    app.pressButton(getName(app, label, values));

/** Presses a row whose name continues with a subtitle or a value. */
export const pressRow =
  (key): Step =>
  app =>
    app.pressButton(new RegExp(`^${app.t(key)}`));

export const pressElement =
  (role, label): Step =>
  app =>
    app.pressElement(role, getName(app, label));

export const pressTab = (name): Step => pressElement('tab', `tabs.${name}`);

export const fillField =
  (key, text): Step =>
  app =>
    app.fillField(app.t(key), text);

export const pickFile =
  (key, content): Step =>
  app =>
    app.pickFile(app.t(key), content);
