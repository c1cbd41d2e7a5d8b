import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  ANIMATION_DELAY_MS,
  dragLeft,
  fillField,
  getButton,
  openSheet,
  pressButton,
  selectOption,
} from '../../scripts/preview/page-actions';
import { createPreviewPage } from '../../scripts/preview/preview-page';
import { startPreview } from '../../scripts/preview/preview-server';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.close());

/** Registers a test that also fails on a console error or a request to another origin. */
function testPage(title, setup, runSteps) {
  test(title, async () => {
    const page = await createPreviewPage(preview, setup);
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.message));
    page.on('console', (message) => message.type() === 'error' && violations.push(message.text()));
    await page.route(
      (url) => url.origin !== preview.origin,
      (route) => {
        violations.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await page.goto(setup.path ?? '/');
    await runSteps(page);
    await page.close();

    assert.deepEqual(violations, []);
  });
}

async function swipeRow(page, itemName) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  const endTouch = await dragLeft(getButton(page, new RegExp(`^${itemName},`)), 140);
  await endTouch();
  // Chromium discards a tap that arrives during the fling of a swipe.
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

testPage(
  'swiping a stock row reveals Used, which opens the sheet',
  { itemCount: 1 },
  async (page) => {
    await swipeRow(page, 'Water 2 L');

    await page.getByText('Used', { exact: true }).tap();

    await page.getByText('How many did you use?').waitFor();
  },
);

testPage(
  'swiping a restock row dismisses it, also after Undo',
  { itemCount: 12, path: '/restock' },
  async (page) => {
    await swipeRow(page, 'Water 2 L');
    await pressButton(page, 'Undo');
    await page.getByText('3 things to buy').waitFor();

    await swipeRow(page, 'Water 2 L');

    await page.getByText('2 things to buy').waitFor();
  },
);

for (const [path, buttonName, sheetTitle] of [
  ['/', 'Mark Pack rice as used', 'How many did you use?'],
  ['/', 'Filter by location', 'Filter by location'],
  ['/restock', 'Bought Water 2 L', 'Bought Water 2 L'],
  ['/item-editor', 'Unit: Bottles', 'Unit'],
  ['/settings', 'Keep reminders working', 'Keep reminders working'],
]) {
  testPage(
    `the sheet "${sheetTitle}" opens again after each way of closing`,
    { itemCount: 12, path, settings: { platform: 'android' } },
    async (page) => {
      const heading = page.getByRole('heading', { name: sheetTitle });
      const pressBackdrop = () => page.touchscreen.tap(195, 80);
      const pressCloseButton = () => pressButton(page, 'Close');

      for (const closeSheet of [pressCloseButton, pressBackdrop, pressCloseButton]) {
        await openSheet(page, buttonName);
        await heading.hover();
        await closeSheet();
        await heading.waitFor({ state: 'detached' });
      }
    },
  );
}

testPage(
  'a sheet input keeps its caret position',
  { itemCount: 1, path: '/restock' },
  async (page) => {
    await openSheet(page, 'Bought Water 2 L');
    await page.getByLabel('New expiry date').click({ delay: 100 });

    for (const key of [...'20.3', 'ArrowLeft', 'ArrowLeft', ...'29']) {
      await page.keyboard.press(key);
    }

    assert.equal(await page.getByLabel('New expiry date').inputValue(), '2029.3');
  },
);

testPage('a sheet that is closed while it opens does not stay', { itemCount: 1 }, async (page) => {
  await pressButton(page, 'Mark Water 2 L as used');

  await getButton(page, 'Close').dispatchEvent('click');

  await page.getByText('How many did you use?').waitFor({ state: 'detached' });
});

testPage('a second tap on a closing sheet is ignored', { itemCount: 1 }, async (page) => {
  await openSheet(page, 'Mark Water 2 L as used');
  await selectOption(page, '1');

  await getButton(page, 'Mark 1 as used').evaluate((button) => {
    button.click();
    setTimeout(() => button.click(), 50);
  });

  await page.getByText('How many did you use?').waitFor({ state: 'detached' });
  await getButton(page, /^Water 2 L, Water, 25 bottles/).waitFor();
});

testPage('older and newer bottles keep their reminders after a reload', {}, async (page) => {
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'Water 2L');
  await fillField(page, 'Quantity', '6');
  await fillField(page, 'Litres per bottle', '2');
  await pressButton(page, '+1 year');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark Water 2L as used');
  await selectOption(page, '2');
  await pressButton(page, 'Mark 2 as used');
  await page.getByRole('tab', { name: 'Restock' }).click();
  await pressButton(page, 'Bought Water 2L');
  await pressButton(page, '+3 years');
  await pressButton(page, 'Confirm');
  await page.getByText('Water 2L is back in stock').waitFor();

  await page.goto('/');

  await page.getByText('4 first, 2 later').waitFor();
  await pressButton(page, 'Developer menu');
  await page.getByText('4 bottles to use by Jan 8, 2028').waitFor();
  await page.getByText('2 bottles to use by Jan 8, 2030').waitFor();
});
