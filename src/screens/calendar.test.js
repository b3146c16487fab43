import { render } from '@testing-library/react-native';

import { App } from '../../App';
import { createReportWithBlocks, TEST_PROFILE } from '../../testing/fixtures/records';
import {
  expectLabel,
  expectText,
  pressControl,
  selectTab,
  setUpScreenTests,
  typeText,
} from '../../testing/screenDriver';

const getEnvironment = setUpScreenTests();

test('a planned absence and a category with assigned tasks appear in the summary', async () => {
  const { adapters, services } = getEnvironment();
  await services.profileService.saveProfile(TEST_PROFILE);
  await createReportWithBlocks(services, '2026-10-14', [{ outputQty: 30, outputUnit: 'letters' }]);
  render(<App adapters={adapters} />);

  await pressControl('Friday, 16 October 2026: Upcoming');
  await pressControl('Leave');
  await expectText('Counts as 1 working day.');
  await pressControl('Save');
  await expectLabel('Friday, 16 October 2026: Leave');

  await selectTab('Profile');
  await pressControl('Categories');
  await pressControl('Add category');
  await typeText('Name', 'Correspondence');
  await typeText('Yearly target', '120');
  await typeText('Unit', 'Letters');
  await pressControl('Save and assign tasks');
  await pressControl('Sort incoming letters');
  await pressControl('Save');
  await expectText('Target: 120 Letters a year');
  await pressControl('Back');

  await selectTab('History');
  await pressControl(/^Summary: 1 day · 2 h 30 m · 1 absent/);
  await expectText('30 of 120 Letters · 25%');
  await expectText('16 Oct 2026 · 1 working day in this period');
});
