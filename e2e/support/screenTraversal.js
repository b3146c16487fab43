import { callDevControl, openApp } from './app';
import {
  answerDialog,
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
} from './controls';
import { chooseFiles, createJsonFile, downloadFile } from './files';
import { createLocalizer } from '../../src/i18n/localizer';
import { createProsePage } from '../../testing/fixtures/samplePages';
import { createTextPdf } from '../../testing/fixtures/scanDocuments';

const LONG_FILE_NAME = 'Attendance-list-of-the-quarterly-coordination-meeting-2026.pdf';
const LONG_PROFILE = {
  fullName: 'Raden Ayu Kusumaningtyas Purbaningrum Wiryodiningrat, S.Pd., M.M.',
  employeeId: '199004122015032007',
  position: 'Senior Analyst of Regional Education Policy and Planning',
  unit: 'Subdivision of General Affairs and Personnel',
};
const DATASET = {
  profile: LONG_PROFILE,
  settings: { reminderEnabled: true },
  reports: [
    { date: '2026-10-09', status: 'final' },
    { date: '2026-10-12', status: 'final' },
    {
      date: '2026-10-14',
      blocks: [
        {
          description: 'Register incoming letters',
          endTime: '09:30',
          output: 'Letter register',
          outputQty: 24,
          outputUnit: 'letters',
          photoCount: 2,
          pdfFileNames: [LONG_FILE_NAME],
        },
        { description: `Review https://example.org/${'regulation'.repeat(8)}` },
      ],
    },
  ],
  notes: [
    {
      title: 'Minutes of the coordination meeting with the school principals',
      body: 'The inventory is due on Friday.',
      source: 'voice',
    },
    { title: 'Circular 14/2026', body: 'Reports are due on the fifth.', source: 'scan' },
  ],
};

async function visitReportScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await inspectScreen('history', getButton(page, /Register incoming/));
  await getRadio(page, translateMessage('periods.week')).click();
  await inspectScreen('history-week', page.locator('[aria-current=date]'));
  await pressButton('reportSearch.title');
  await inspectScreen('report-search', page.getByRole('searchbox'));
  await getButton(page, /Register incoming/).click();
  await inspectScreen('report-editor', getButton(page, 'IMG_0001.jpg').locator('img'));
  await pressButton('templates.label');
  await inspectScreen('template-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('common.moreActions');
  await inspectScreen('report-menu', page.getByRole('menu'));
  await page.getByRole('menuitem').last().click();
  await inspectScreen('delete-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await getButton(page, 'IMG_0001.jpg').click();
  await inspectScreen('photo-viewer', getText(page, /IMG_0001.jpg ·/));
  await goBack();
  await getButton(page, /^Attendance/).click();
  await inspectScreen('pdf-viewer', page.getByRole('img').first());
  await goBack();

  await getButton(page, /^08:00/).click();
  await inspectScreen('block-editor', getField(page, translateMessage('block.description')));
  await getButton(page, translateMessage('block.insertFromNote')).first().click();
  await inspectScreen('note-picker', getButton(page, /^Circular/));
  await goBack();
  await goBack();
  await pressButton('report.addBlock');
  await getField(page, translateMessage('block.description')).fill('re');
  await pressButton('common.save');
  await inspectScreen('block-errors', getButton(page, 'Register incoming letters'));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
  await getHeading(page, translateMessage('report.title')).waitFor();
  await goBack();
  await goBack();
  await page.locator('[aria-current=date]').click();
  await inspectScreen('report-empty', getButton(page, translateMessage('report.copyPrevious')));
  await goBack();
}

async function visitPdfScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await pressButton('history.monthlyPdf');
  await inspectScreen('monthly-pdf', page.getByRole('checkbox').first());
  await pressButton('monthlyPdf.chooseMonth');
  await inspectScreen('month-dialog', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('monthlyPdf.generate');
  await inspectScreen('pdf-preview', page.getByLabel(/^Page 1 of/));
  await goBack();
  await goBack();
}

async function visitScanScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await getTab(page, translateMessage('tabs.notes')).click();
  await pressButton('notes.scanText');
  const pdfButton = getButton(page, translateMessage('scan.choosePdf'));
  await inspectScreen('scan-source', pdfButton);
  const buffer = await createTextPdf([createProsePage({ paragraphCount: 1 })]);
  await chooseFiles(page, pdfButton, { name: LONG_FILE_NAME, mimeType: 'application/pdf', buffer });
  await inspectScreen('scan-range', getField(page, translateMessage('scan.lastPage')));
  await pressButton('scan.start');
  await inspectScreen('scan-result', getField(page, translateMessage('scan.recognizedText')));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
}

async function visitBackupScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await pressButton('settings.backup');
  const shareButton = getButton(page, translateMessage('common.share'));
  await inspectScreen('backup', shareButton);
  const { filePath } = await downloadFile(page, shareButton);
  await goBack();
  await chooseFiles(page, () => pressButton('settings.restore'), createJsonFile({}));
  await inspectScreen('restore-invalid', getText(page, translateMessage('errors.BACKUP_INVALID')));
  await chooseFiles(page, () => pressButton('restore.chooseAnotherFile'), filePath);
  await inspectScreen('restore-preview', getButton(page, translateMessage('restore.merge')));
  await pressButton('restore.merge');
  await inspectScreen('restore-result', getButton(page, translateMessage('common.done')));
}

async function visitNoteScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await getTab(page, translateMessage('tabs.notes')).click();
  await inspectScreen('notes', getButton(page, /^Circular/));
  await pressButton('notes.recordVoice');
  await inspectScreen('voice-idle', page.getByRole('timer'));
  await callDevControl(page, 'setControl', 'microphone', 'denied');
  await pressButton('dictation.record');
  await inspectScreen('voice-denied', getButton(page, translateMessage('common.openSettings')));
  await callDevControl(page, 'setControl', 'microphone', null);
  await pressButton('dictation.record');
  await inspectScreen('voice-listening', getText(page, /We agreed/).first());
  await pressButton('dictation.stop');
  await inspectScreen('note-editor', getField(page, translateMessage('notes.body')));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
}

async function visitProfileScreens({ page, translateMessage, pressButton, goBack, inspectScreen }) {
  await getTab(page, translateMessage('tabs.profile')).click();
  await inspectScreen('profile', getButton(page, translateMessage('profile.editTitle')));
  await pressButton('profile.editTitle');
  await inspectScreen('profile-editor', getField(page, translateMessage('profile.fullName')));
  await goBack();
  await pressButton('settings.workingDays');
  await inspectScreen('working-days', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('common.cancel'));
  await pressButton('about.title');
  await inspectScreen('about', getHeading(page, translateMessage('about.dataTitle')));
  await goBack();
}

/** Opens every screen, with long names as data, and calls `onScreen(screenName)` on each. */
export async function visitEveryScreen(page, language, onScreen) {
  const { translateMessage } = createLocalizer(language);
  const pressButton = (key) => getButton(page, translateMessage(key)).click();
  const traversalContext = {
    page,
    translateMessage,
    pressButton,
    goBack: () => pressButton('common.back'),
    async inspectScreen(screenName, readyLocator) {
      await readyLocator.waitFor({ state: 'attached' });
      await onScreen(screenName);
    },
  };

  await openApp(page, { now: '2026-10-15T16:00' });
  await traversalContext.inspectScreen(
    'profile-setup',
    getField(page, translateMessage('profile.fullName')),
  );
  await callDevControl(page, 'loadDataset', {});
  await traversalContext.inspectScreen(
    'history-empty',
    getText(page, translateMessage('history.emptyTitle')),
  );
  await callDevControl(page, 'loadDataset', DATASET);
  await visitReportScreens(traversalContext);
  await visitPdfScreens(traversalContext);
  await visitScanScreens(traversalContext);
  await visitNoteScreens(traversalContext);
  await visitProfileScreens(traversalContext);
  await visitBackupScreens(traversalContext);
}
