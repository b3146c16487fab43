import { manageEnvironments } from '../../testing/manageEnvironments';
import { getNoteEditorDraftKey } from '../domain/editorDrafts';

const createEnvironment = manageEnvironments();

test('a missing dependency fails at startup and is named', async () => {
  const environment = await createEnvironment();
  delete environment.adapters.printer;

  await expect(environment.relaunchApp()).rejects.toThrow(/Service depends on printer/);
});

test('a change is reported after its commit, but not a rollback, a read or an editor draft', async () => {
  const { changeService, noteService, editorDraftService, database } = (await createEnvironment())
    .services;
  const listener = jest.fn();
  changeService.addChangeListener(listener);

  await noteService.searchNotes('', 1);
  await editorDraftService.storeContent(getNoteEditorDraftKey('a'), { body: 'Unsaved' });
  await expect(
    database.runInTransaction(async ({ settingsRepository }) => {
      await settingsRepository.updateValues({ language: 'id' });
      await settingsRepository.updateValues({ language: 'fr' });
    }),
  ).rejects.toThrow('settings does not accept ["language","fr"]');
  await noteService.saveNote({ body: 'Saved', source: 'typed' });

  expect(listener.mock.calls).toEqual([[['notes']]]);
});
