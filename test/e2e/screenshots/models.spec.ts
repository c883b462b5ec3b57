import type { Page } from '@playwright/test';
import { captureState } from '../helpers/captureState';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

async function downloadModel(page: Page, modelName: string) {
  await getButton(page, `Download ${modelName}`).click();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(
    page.getByRole('dialog', { name: `Download ${modelName}?` }),
  ).toBeHidden();
}

/** A steady transfer that stalls after a few seconds, so that the picture shows a rate. */
async function slowDownTransfers(page: Page) {
  await page.evaluate(() => {
    window.standIns.transport.bytesPerSec = 250e6;
    window.standIns.transport.addFault(
      { kind: 'stall', offsetBytes: 500e6 },
      100,
    );
  });
}

test('first run', async ({ page }) => {
  await launchApp(page);
  await captureState(page, 'home-first-run');
  await getButton(page, 'Mobile Actions').click();
  await captureState(page, 'task-no-model');
});

test('first download', async ({ page }) => {
  await launchApp(page);
  await slowDownTransfers(page);
  await downloadModel(page, 'Gemma 4 E2B');
  await page.waitForTimeout(2000);
  await captureState(page, 'home-downloading');
  await getButton(page, 'Mobile Actions').click();
  await captureState(page, 'task-downloading');
});

test('mobile data', async ({ page }) => {
  await launchApp(page, ['metered']);
  await getButton(page, 'Download Gemma 4 E2B').click();
  await captureState(page, 'models-download-question');
});

test('picker and loading', async ({ page }) => {
  await launchApp(page, ['library']);
  await page.evaluate(() => {
    window.standIns.device.totalMemoryBytes = 8e9;
    window.standIns.engine.failNext('load');
  });
  await getButton(page, 'Agent Skills').click();
  await captureState(page, 'picker');
  await getButton(page, 'Gemma 4 E2B').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'picker-load-failed');
  await page.evaluate(
    () => void (window.standIns.engine.delays.loadMs = 60_000),
  );
  await getButton(page, 'Retry').click();
  await captureState(page, 'picker-loading');
});

test('loaded model', async ({ page }) => {
  await launchApp(page, ['history']);
  await openTask(page, 'AI Chat');
  await getButton(page, 'Back').click();
  await captureState(page, 'home');
  await getButton(page, 'Models').click();
  await captureState(page, 'models');
  await getButton(page, 'Gemma 4 E2B').click();
  await captureState(page, 'models-details');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete Gemma 4 E2B').click();
  await captureState(page, 'models-delete');
});

test('download states', async ({ page }) => {
  await launchApp(page, ['lowMemory', 'wrongChecksum']);
  await getButton(page, 'Models').click();
  await captureState(page, 'models-catalog');
  await downloadModel(page, 'Qwen3 0.6B');
  await expect(getButton(page, 'Retry download of Qwen3 0.6B')).toBeVisible();
  await slowDownTransfers(page);
  await downloadModel(page, 'Qwen3 1.7B');
  await downloadModel(page, 'Gemma 3 1B');
  await page.waitForTimeout(1500);
  await captureState(page, 'models-downloads');
  await page.evaluate(() =>
    window.standIns.network.setStatus({ isOnline: false }),
  );
  await captureState(page, 'models-offline');
  // The question closes when its card moves to another column.
  await captureState(page, 'models-cancel-download', async () => {
    if (await page.getByRole('dialog').isHidden()) {
      await getButton(page, 'Cancel download of Qwen3 1.7B').click();
      await getButton(page, 'Keep it').click({ trial: true });
    }
  });
});

test('import', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Models').click();
  await page.getByRole('radio', { name: 'Imported' }).click();
  await captureState(page, 'models-no-imports');
  await page.evaluate(() => {
    const { pickers, fileSystem } = window.standIns;
    pickers.queueResult(
      fileSystem.addExternalFile('holiday.mp4', 'not a model', 80e6),
    );
  });
  await getButton(page, 'Import a model').click();
  await captureState(page, 'models-import-rejected');
  await getButton(page, 'Choose another file').click();
  await captureState(page, 'models-import');
});

test('catalog address', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => void (window.standIns.config.catalogUrl = ''));
  await getButton(page, 'Models').click();
  await getButton(page, 'Refresh catalog').click();
  await page
    .getByRole('textbox', { name: 'Address' })
    .fill('https://static.example.com/models');
  await getButton(page, 'Save and refresh').click();
  await captureState(page, 'models-catalog-address');
});

test('crash during a load', async ({ page }) => {
  await launchApp(page, ['interruptedLoad']);
  await captureState(page, 'home-interrupted-load');
});

test('500 catalog entries', async ({ page }) => {
  await launchApp(page, ['library']);
  await page.evaluate(() => {
    const { config, transport, fileSystem } = window.standIns;
    const entries = Array.from({ length: 500 }, (_, index) => ({
      ...config.bundledCatalog[index % 6],
      id: `variant-${index}`,
      name: `Variant ${index} Instruct with a long descriptive name Q4_K_M`,
    }));
    transport.send = async ({ destinationPath }) => {
      fileSystem.putFile(destinationPath, JSON.stringify(entries));
      return { status: 200, headers: {} };
    };
  });
  await getButton(page, 'Models').click();
  await getButton(page, 'Refresh catalog').click();
  await page.getByRole('searchbox').fill('variant 12');
  await captureState(page, 'models-search');
  await getButton(page, 'Back').click();
  await getButton(page, 'AI Chat').click();
  await captureState(page, 'picker-long');
});

test('text-only model', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => {
    const { transport } = window.standIns;
    const { send } = transport;
    transport.send = request =>
      request.url.includes('/manifests/')
        ? Promise.reject(new Error('Unreachable'))
        : send(request);
  });
  await getButton(page, 'Models').click();
  await downloadModel(page, 'Gemma 4 E2B');
  await expect(getButton(page, 'Retry download of Gemma 4 E2B')).toBeVisible({
    timeout: 30_000,
  });
  await captureState(page, 'models-text-only');
});

test('copying an import', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(
    () =>
      void (window.standIns.fileSystem.copyExternalFile = () =>
        new Promise(() => {})),
  );
  await getButton(page, 'Models').click();
  await getButton(page, 'Import a model').click();
  await captureState(page, 'models-import-copying');
  await getButton(page, 'Close').click();
  await captureState(page, 'models-import-discard');
});

test('loading inside a task', async ({ page }) => {
  await launchApp(page, ['history']);
  await openTask(page, 'AI Chat');
  await page.evaluate(
    () => void (window.standIns.engine.delays.loadMs = 60_000),
  );
  await getButton(page, 'Change model').click();
  await getButton(page, 'Qwen3 0.6B').click();
  await getButton(page, 'Close').click();
  await captureState(page, 'task-loading');
  await getButton(page, 'Cancel').click();
  await captureState(page, 'task-choose-model');
});

test('a load that fails or is slow beside saved work', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, ['history']);
  await openTask(page, 'Prompt Lab');
  await getButton(page, 'Run 4').click();
  await page.evaluate(() => window.standIns.engine.failNext('load'));
  await getButton(page, 'Change model').click();
  await getButton(page, 'Qwen3 0.6B').click();
  await getButton(page, 'Close').click();
  await captureState(page, 'task-bar-load-failed');

  await page.evaluate(() => void window.standIns.engine.holdNext('load'));
  await getButton(page, 'Retry').click();
  await page.clock.fastForward('01:31');
  await captureState(page, 'task-bar-load-slow');

  await getButton(page, 'Cancel').click();
  await captureState(page, 'task-bar-choose-model');
});
