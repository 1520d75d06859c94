import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './createAppDriver';
import { test } from './fixtures';

const SEARCH_LABEL = 'Search or type an item';

const WEEKLY_ITEM_TEXTS = `
  2 kg potatoes; 6 bananas; apples; 500g tomatoes; onions; baby spinach;
  3x lemons; sourdough bread; bagels x4; 1,5 l milk; 12 eggs; 2 packs of butter;
  Greek yogurt; cheddar 200g; 1 1/2 lb chicken breast; salmon; 1 kg rice;
  spaghetti x2; olive oil; Grandma’s chili crisp; dark chocolate; 7up; coffee;
  frozen peas; toilet paper`
  .split(';')
  .map(text => text.trim());

const COMMON_NAMES = `
  Milk, Bread, Eggs, Bananas, Butter, Cheese, Apples, Tomatoes, Potatoes, Onions,
  Chicken, Yogurt, Coffee, Rice, Pasta, Carrots, Toilet paper, Cereal, Lettuce,
  Sugar`
  .split(',')
  .map(name => name.trim());

async function openEmptyList(app: AppDriver) {
  await app.page.goto('/?data=empty');
  await app.pressButton('Create list');
  await app.fillField('Name', 'Weekly');
  await app.pressButton('Create list');
  await app.pressButton(/^Weekly/);
}

async function openDemoList(app: AppDriver) {
  await app.page.goto('/?data=demo');
  await app.pressButton(/^Weekly/);
}

async function typeItems(app: AppDriver, texts: string[]) {
  await app.pressButton('Add item');
  for (const text of texts) {
    await app.fillField(SEARCH_LABEL, text);
    await app.page.keyboard.press('Enter');
  }
}

const getBounds = (locator: Locator) =>
  locator.evaluate(element => element.getBoundingClientRect());

test('a week of 25 items is typed, priced, finished and kept after a reload', async ({
  app,
  page,
}) => {
  test.slow();
  await openEmptyList(app);
  await typeItems(app, WEEKLY_ITEM_TEXTS);
  await app.pressButton('Done');
  await app.pressButton('Choose store');
  await app.fillField('Name', 'Greenway');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressElement('switch', /^Ask price on check/);
  await app.pressButton('Back');
  await app.pressButton(/^Weekly/);

  // The totals 0.99, 1.99, … 24.99 sum to 324.75.
  for (const index of WEEKLY_ITEM_TEXTS.keys()) {
    await page.getByRole('checkbox', { checked: false }).first().click();
    await app.pressElement('radio', 'Total paid');
    await app.fillField('Total paid', `${index}.99`);
    await app.pressButton('Save price');
  }
  await expect(app.findText('25 items are now in My Items')).toBeVisible();
  await app.pressButton('Finish trip');
  await app.pressButton(/^Keep them for next time/);
  await app.waitUntilStable();
  await page.reload();

  await expect(app.findElement('button', /^Weekly/)).toContainText(
    /25 items.+0 checked/,
  );
  await expect(app.findElement('button', /Spent this month/)).toContainText(
    '$324.75',
  );
  await app.pressElement('tab', 'My Items');
  await expect(
    app.findElement('button', /^Edit Bananas: 6\spcs/),
  ).toBeVisible();
});

test('twenty common items take three letters and one tap each', async ({
  app,
}) => {
  await openEmptyList(app);
  await app.pressButton('Add item');

  for (const name of COMMON_NAMES) {
    await app.fillField(SEARCH_LABEL, name.slice(0, 3).toLowerCase());
    await app.pressButton(`Add ${name}`);
  }
  await app.pressButton('Done');

  await expect(app.findText('20 unpriced')).toBeVisible();
});

test('Return keeps the focus in the search field', async ({ app }) => {
  await openDemoList(app);

  await typeItems(app, ['honey']);
  await app.waitUntilStable();

  await expect(app.findElement('searchbox', SEARCH_LABEL)).toBeFocused();
});

test('a swipe deletes a row without opening it, and Undo restores it', async ({
  app,
  page,
}) => {
  await openDemoList(app);
  const row = app.findElement('button', /^Bananas/);
  const { right, top } = await getBounds(row);

  await page.mouse.move(right - 10, top + 20);
  await page.mouse.down();
  await page.mouse.move(right - 250, top + 20, { steps: 12 });
  await page.mouse.up();

  await expect(app.findText('Bananas removed')).toBeVisible();
  await expect(row).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pressButton('Undo');
  await expect(row).toBeInViewport({ ratio: 0.9 });
});

test.describe('the scroll position', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.goto('/?data=extreme');
    await app.pressButton(/^Everything/);
    await app.page.getByRole('checkbox').first().hover();
    await app.page.mouse.wheel(0, 1500);
    await app.waitUntilStable();
  });

  const getScrollOffset = (app: AppDriver) =>
    app.page
      .locator('#phone div')
      .evaluateAll(elements =>
        Math.max(...elements.map(element => element.scrollTop)),
      );

  test('is unchanged after a check-off', async ({ app, page }) => {
    // Clicking a locator could scroll it into view.
    await page.mouse.click(345, 400);
    await expect(app.findText(/^In the cart/)).toBeVisible();
    await app.waitUntilStable();

    expect(await getScrollOffset(app)).toBe(1500);
  });

  test('is unchanged after a return from another screen', async ({
    app,
    page,
  }) => {
    await page.getByTestId('comparison-chip').click();
    await app.pressButton('Back');
    await app.waitUntilStable();

    expect(await getScrollOffset(app)).toBe(1500);
  });
});

test('a sheet takes the focus and returns it', async ({ app, page }) => {
  await openDemoList(app);

  await app.pressButton('Options for Weekly shop');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await app.pressButton('Close');

  await expect(
    app.findElement('button', 'Options for Weekly shop'),
  ).toBeFocused();
});

test.describe('a double click', () => {
  test('on a checkbox checks one item', async ({ app, page }) => {
    await openEmptyList(app);
    await typeItems(app, ['milk', 'eggs']);
    await app.pressButton('Done');

    await app.findElement('checkbox', 'Eggs').dblclick();
    await app.waitUntilStable();

    await expect(
      page.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Eggs');
  });

  test('in the cart unchecks one item', async ({ app, page }) => {
    await openEmptyList(app);
    await typeItems(app, ['milk', 'eggs', 'butter']);
    await app.pressButton('Done');
    await app.pressElement('checkbox', 'Milk');
    await app.pressElement('checkbox', 'Eggs');
    await app.waitUntilStable();

    await app.findElement('checkbox', 'Milk').dblclick();
    await app.waitUntilStable();

    await expect(
      page.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Eggs');
  });

  test('on a search result adds one item', async ({ app, page }) => {
    await openEmptyList(app);
    await app.pressButton('Add item');
    await app.fillField(SEARCH_LABEL, 'ch');

    await app.findElement('button', 'Add Chicken').dblclick();
    await app.pressButton('Done');

    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Chicken');
  });

  test('on Save saves once and presses nothing behind the sheet', async ({
    app,
  }) => {
    await openDemoList(app);
    await app.pressButton(/^Bananas/);
    await app.fillField('Note', 'Ripe');

    await app.findElement('button', 'Save').dblclick();
    await app.waitUntilStable();

    await expect(app.findElement('button', /^Bananas/)).toContainText('“Ripe”');
  });
});

test('typing replaces the suggested price', async ({ app, page }) => {
  await page.goto('/?data=minimal');
  await app.pressButton(/^Weekly/);
  await app.pressElement('checkbox', 'Milk');
  await app.pressButton('Add price for Milk');
  const priceField = app.findElement('textbox', 'Price per pc');
  await expect(priceField).toBeFocused();
  await app.waitUntilStable();

  await page.keyboard.type('2.49');

  await expect(priceField).toHaveValue('2.49');
});
