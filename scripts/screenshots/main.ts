import { availableParallelism } from 'node:os';
import { ANIMATION_DELAY_MS, pressButton } from '../preview/page-actions';
import {
  createDeviceLocalization,
  createPreviewPage,
  type Device,
  PHONE,
} from '../preview/preview-page';
import { type Preview, startPreview } from '../preview/preview-server';
import { ITEM_SCENARIOS } from './item-scenarios';
import { PLANNING_SCENARIOS } from './planning-scenarios';
import { getSampleItem, type Scenario } from './scenario';
import { PAYWALL_SCENARIOS, SETTINGS_SCENARIOS } from './settings-scenarios';
import { SHARING_SCENARIOS } from './sharing-scenarios';
import { START_SCENARIOS, STOCK_SCENARIOS } from './stock-scenarios';

const OUTPUT_DIRECTORY = 'output/screenshots';
const HIDDEN_MENU_STYLE = '[aria-label="Developer menu"] { display: none !important; }';

const SCENARIOS = {
  ...START_SCENARIOS,
  ...STOCK_SCENARIOS,
  ...ITEM_SCENARIOS,
  ...PLANNING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...PAYWALL_SCENARIOS,
};

const VARIANT_DEVICES: Record<string, Device> = {
  dark: { ...PHONE, colorScheme: 'dark' },
  japanese: { ...PHONE, language: 'ja' },
  narrow: { ...PHONE, viewport: { width: 360, height: 740 }, insets: { top: 24, bottom: 16 } },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  'large-text': { ...PHONE, fontScale: 2 },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

interface Capture {
  name: string;
  scenario: Scenario;
  device: Device;
}

function listCaptures(): Capture[] {
  return Object.entries(SCENARIOS).flatMap(([scenarioName, scenario]) =>
    Object.entries({ phone: PHONE, ...(scenario.hasVariants && VARIANT_DEVICES) }).map(
      ([deviceName, device]) => ({ name: `${deviceName}/${scenarioName}`, scenario, device }),
    ),
  );
}

async function captureScreenshot(
  preview: Preview,
  { name, scenario, device }: Capture,
): Promise<void> {
  const page = await createPreviewPage(preview, { itemCount: 12, ...scenario }, device);
  const localization = createDeviceLocalization(device);
  try {
    await page.goto(scenario.path ?? '/');
    await page.getByRole('heading').first().waitFor();
    await scenario.interact?.(page, localization.t, localization);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
  } catch (error) {
    console.error(`Scenario ${name} failed:`, error);
    process.exitCode = 1;
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, style: HIDDEN_MENU_STYLE });
  await page.close();
}

async function capturePrintedPage(preview: Preview): Promise<void> {
  const page = await createPreviewPage(preview, {
    itemCount: 120,
    editState: (state) => (getSampleItem(state, 'tuna').name = '<b>A&B</b>'),
  });
  await page.goto('/settings');
  const [printPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Print your list'),
  ]);
  await printPage.getByRole('main').waitFor();
  await printPage.pdf({ path: `${OUTPUT_DIRECTORY}/print.pdf`, format: 'A4' });
}

/** Usage: npm run screenshots -- [pattern], where pattern matches "device/scenario". */
async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const captures = listCaptures().filter(({ name }) => namePattern.test(name));
  const preview = await startPreview();
  // The workers share one iterator, so each capture is taken once.
  const captureQueue = captures.values();
  const workers = Array.from({ length: availableParallelism() }, async () => {
    for (const capture of captureQueue) await captureScreenshot(preview, capture);
  });
  await Promise.all(workers);
  if (namePattern.test('print')) await capturePrintedPage(preview);
  await preview.close();
  console.log(`Saved ${captures.length} screenshots in ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
