import { callDevControl, openApp } from './support/app';
import { getField } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createContractContext,
  createContractFixtures,
} from '../testing/contracts/contractContext';
import { ALL_ADAPTER_CASES } from '../testing/contracts/index';

test('the browser adapters meet the contract of the production adapters', async ({ page }) => {
  await openApp(page);
  await expect(getField(page, 'Full name')).toBeVisible();
  await callDevControl(page, 'waitUntilStorageIdle');
  const fixtures = await createContractFixtures();
  const target = await page.evaluateHandle(() => ({
    ...window.devAdapters,
    setStorageFull: (isFull) => window.devControls.setControl('storage', isFull ? 'full' : null),
  }));

  for (const { title, run, inspectResult, expected } of ALL_ADAPTER_CASES) {
    await test.step(title, async () => {
      const context = await target.evaluateHandle(createContractContext, fixtures);
      const result = await context.evaluate(run);

      expect.soft(inspectResult ? await inspectResult(result) : result, title).toEqual(expected);
    });
  }
});
