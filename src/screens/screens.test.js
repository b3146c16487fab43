import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createPhotoJpeg } from '../../testing/fixtures/photos';
import { createReportWithBlocks, TEST_PROFILE } from '../../testing/fixtures/records';
import { createRecognition, layOutText } from '../../testing/fixtures/textLayouts';
import {
  expectLabel,
  expectText,
  pressControl,
  selectTab,
  setUpScreenTests,
  typeText,
} from '../../testing/screenDriver';
import { allowWarnings } from '../../testing/warnings';
import { createEmptyBlockInput } from '../domain/blockInput';
import { getBlockEditorDraftKey } from '../domain/editorDrafts';

const getEnvironment = setUpScreenTests();
let adapters;
let services;

beforeEach(() => {
  ({ adapters, services } = getEnvironment());
});

async function createPickedPhotos() {
  const bytes = await createPhotoJpeg({ width: 80, height: 60, seed: 1 });
  return [await getEnvironment().createPickedFile('site.jpg', bytes)];
}

test('a failure to open the database shows Retry, which leads to Profile setup and History', async () => {
  allowWarnings(/database is locked/);
  const openDatabase = jest
    .fn(adapters.openDatabase)
    .mockRejectedValueOnce(new Error('database is locked'));
  render(<App adapters={{ ...adapters, openDatabase }} />);
  await expectText(/could not open your data/);

  await pressControl('Retry');
  await typeText('Full name', 'Ratna Wulandari');
  await typeText('Employee ID', '42');
  await pressControl('Save');

  await expectText('No reports in this period');
});

describe('with a profile', () => {
  beforeEach(() => services.profileService.saveProfile(TEST_PROFILE));

  const createTodaysReport = (blocks) =>
    createReportWithBlocks(services, services.reportService.getToday(), blocks);

  test('Report editor, Block editor, note picker, attachment viewer and PDF preview', async () => {
    await services.noteService.saveNote({ body: 'Sort letters', source: 'typed' });
    adapters.filePicker.pickPhotos.mockImplementation(createPickedPhotos);
    render(<App adapters={adapters} />);

    await pressControl('New report');
    fireEvent.press(await screen.findByText('OK'));
    await pressControl('Add block');
    await typeText('Start time', '8');
    await typeText('End time', '1030');
    fireEvent.press(screen.getAllByLabelText('Insert from note')[0]);
    fireEvent.press(await screen.findByText('Sort letters'));
    await pressControl('Add photo');
    await pressControl('site.jpg');
    await expectText(/^site.jpg · \d+ KB/);
    await pressControl('Back');
    await pressControl('Save');
    await expectText('08:00–10:30');
    await pressControl('Mark final');

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('a note is inserted at a cursor position that was reported before the focus', async () => {
    await services.noteService.saveNote({ body: 'incoming', source: 'typed' });
    await createTodaysReport([]);
    render(<App adapters={adapters} />);
    await pressControl('New report');
    fireEvent.press(await screen.findByText('OK'));
    await pressControl('Add block');
    await typeText('Task description', 'Sort  letters');

    const field = screen.getByLabelText('Task description');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });
    fireEvent(field, 'focus');
    fireEvent.press(screen.getAllByLabelText('Insert from note')[0]);
    fireEvent.press(await screen.findByText('incoming'));

    expect(await screen.findByDisplayValue('Sort incoming letters')).toBeOnTheScreen();
  });

  test('the week cells, report search and Monthly PDF', async () => {
    await createTodaysReport();
    render(<App adapters={adapters} />);

    fireEvent.press(await screen.findByText('Week'));
    await waitFor(() => expect(screen.getAllByLabelText(/October 2026: /)).toHaveLength(7));
    await expectLabel(/: Draft$/);
    await pressControl('Search reports');
    await typeText('Search reports', 'unknown');
    await expectText('No reports found');
    await pressControl('Back');
    await pressControl('Monthly PDF');
    await expectLabel('Generate');
  });

  test('Notes, Note editor and Voice recorder', async () => {
    render(<App adapters={adapters} />);

    await selectTab('Notes');
    await pressControl('New typed note');
    await typeText('Body', 'Agenda');
    await pressControl('Save');
    await expectText(/^Typed/);
    await pressControl('Record voice note');
    await pressControl('Record');
    await expectLabel('Open settings');
  });

  test('Scan text', async () => {
    adapters.filePicker.pickPhotos.mockImplementation(createPickedPhotos);
    adapters.textRecognizer.recognizeText.mockResolvedValue(
      createRecognition([layOutText('Budget review', { y: 50 })]),
    );
    render(<App adapters={adapters} />);

    await selectTab('Notes');
    await pressControl('Scan text');
    await pressControl('Choose image');

    expect(await screen.findByLabelText('Recognized text')).toHaveDisplayValue('Budget review');
  });

  test('Profile, Edit profile and About', async () => {
    render(<App adapters={adapters} />);

    await selectTab('Profile');
    await pressControl('Edit profile');
    await typeText('City', 'Bandung');
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('About');
    await expectText('Version 1.2.3');
  });

  test('a photo whose picker outlived the activity is added to the restored editor', async () => {
    await services.editorDraftService.storeContent(getBlockEditorDraftKey('2026-10-15'), {
      input: { ...createEmptyBlockInput([]), output: 'Typed earlier' },
      attachments: [],
      pickerSource: 'camera',
    });
    adapters.filePicker.getPendingPhotos.mockImplementationOnce(createPickedPhotos);

    render(<App adapters={adapters} />);

    await expectLabel('site.jpg');
    expect(screen.getByLabelText('Output')).toHaveDisplayValue('Typed earlier');
  });

  test('a launch from the reminder opens the report of today', async () => {
    await createTodaysReport();
    adapters.notificationClient.addPressListener.mockImplementationOnce((listener) => {
      listener({ date: '2026-10-15' });
      return () => {};
    });

    render(<App adapters={adapters} />);

    await expectText('08:00–10:30');
  });
});
