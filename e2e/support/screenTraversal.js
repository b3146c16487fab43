import { callDevControl, openApp } from './app';
import { getButton, getField, getText } from './controls';
import { visitBackupScreens } from './traversal/backupScreens';
import { TRAVERSAL_DATASET } from './traversal/dataset';
import { visitNoteScreens } from './traversal/noteScreens';
import { visitPdfScreens } from './traversal/pdfScreens';
import { visitPhotoImportScreens } from './traversal/photoImportScreens';
import { visitProfileScreens } from './traversal/profileScreens';
import { visitReportScreens } from './traversal/reportScreens';
import { visitScanScreens } from './traversal/scanScreens';
import { createLocalizer } from '../../src/i18n/localizer';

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
  await callDevControl(page, 'loadDataset', TRAVERSAL_DATASET);
  await visitPhotoImportScreens(traversalContext);
  await visitReportScreens(traversalContext);
  await visitPdfScreens(traversalContext);
  await visitScanScreens(traversalContext);
  await visitNoteScreens(traversalContext);
  await visitProfileScreens(traversalContext);
  await visitBackupScreens(traversalContext);
}
