import { callDevControl } from '../app';
import { answerDialog, getButton, getField, getTab, getText } from '../controls';

export async function visitNoteScreens({
  page,
  translateMessage,
  pressButton,
  goBack,
  inspectScreen,
}) {
  await getTab(page, translateMessage('tabs.notes')).click();
  await inspectScreen('notes', getButton(page, /^Circular/));
  await pressButton('notes.recordVoice');
  await inspectScreen('voice-idle', page.getByRole('timer'));
  await callDevControl(page, 'setControl', 'microphone', 'denied');
  await pressButton('dictation.record');
  await inspectScreen('voice-denied', getButton(page, translateMessage('common.openSettings')));
  await callDevControl(page, 'setControl', 'microphone', null);
  await callDevControl(page, 'setControl', 'speech', 'no-model');
  await pressButton('dictation.record');
  await inspectScreen('voice-consent', page.getByRole('dialog'));
  await answerDialog(page, translateMessage('dictation.consent.allow'));
  await callDevControl(page, 'setControl', 'speech', null);
  await inspectScreen('voice-listening', getText(page, /We agreed/).first());
  await pressButton('dictation.stop');
  await inspectScreen('note-editor', getField(page, translateMessage('notes.body')));
  await goBack();
  await answerDialog(page, translateMessage('editor.discard'));
}
