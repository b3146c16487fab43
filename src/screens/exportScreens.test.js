import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../App';
import { seedDataset } from '../../dev/sampleData/seedDataset';
import { createFakeInterfaceAdapters } from '../../testing/adapters/fakeInterfaceAdapters';
import { createPhotoJpeg } from '../../testing/fixtures/photos';
import {
  expectLabel,
  expectText,
  pressControl,
  selectTab,
  setUpScreenTests,
  typeText,
} from '../../testing/screenDriver';
import { allowWarnings } from '../../testing/warnings';
import { AppError, ErrorCode } from '../domain/errors';
import { useMountEffect } from '../hooks/common/useMountEffect';

function FailingViewer({ onError }) {
  useMountEffect(() => onError(new AppError(ErrorCode.PDF_UNREADABLE, 'the viewer failed')));
  return null;
}

const getEnvironment = setUpScreenTests((adapters) => ({
  ...createFakeInterfaceAdapters(adapters),
  PdfViewer: FailingViewer,
  pdfRasterizer: {
    async rasterizePage() {
      const size = { width: 60, height: 80 };
      return {
        ...(await getEnvironment().createPickedFile('page.jpg', await createPhotoJpeg(size))),
        ...size,
      };
    },
  },
}));

async function drawSignature() {
  await expectLabel('Signature area');
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('signature'),
      [10, 60, 110, 160].map((x) => ({ x, y: x / 2 })),
    ),
  );
  await pressControl('Done');
}

test('the note picker, a signed export whose viewer fails, and Report format', async () => {
  allowWarnings(/the viewer failed/);
  const environment = getEnvironment();
  const { adapters, services } = environment;
  await seedDataset(services, { reports: [{ date: '2026-10-01' }], notes: [{ title: 'Review' }] });
  render(<App adapters={adapters} />);

  await pressControl('Monthly PDF');
  await pressControl('Options');
  await pressControl('Summary note');
  fireEvent.press(await screen.findByText('Review'));
  await expectLabel('Remove summary note');
  await pressControl('Generate');
  await expectText('The preview cannot be shown');
  await pressControl('Sign');
  await drawSignature();
  await expectText(/Signed by the supervisor/);
  await pressControl('Share');
  await pressControl('Back');
  await expectLabel('Generate');
  const [sharedFile] = adapters.sharing.shareFile.mock.lastCall;
  expect(await adapters.fileSystem.getFileSize(sharedFile.uri)).toBe(sharedFile.sizeBytes);

  await pressControl('Back');
  await selectTab('Profile');
  await pressControl('Report format');
  await typeText('Document title', 'x'.repeat(201));
  await expectText('The limit is 200 characters. Remove 1 to save.');
  await typeText('Document title', 'Activity log');
  await pressControl('Draw your signature');
  await drawSignature();
  await waitFor(() =>
    expect(screen.getByLabelText('Preview of the first and the signed page')).not.toBeBusy(),
  );
  await pressControl('Save');
  await expectLabel('Edit profile');

  expect(await services.reportFormatService.getReportFormat()).toMatchObject({
    title: 'Activity log',
    appliesSignature: true,
  });
});
