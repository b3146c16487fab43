import { setUpEnvironment } from '../../testing/setUpEnvironment';
import { removeRepeatedTitle } from '../domain/notes';

const getEnvironment = setUpEnvironment();
const getNoteService = () => getEnvironment().services.noteService;
const saveNote = (fields) => getNoteService().saveNote({ source: 'typed', body: '', ...fields });
const searchTitles = async (query) =>
  (await getNoteService().searchNotes(query, 50)).map((note) => note.title);

test.each([
  ['\n  Agenda \r\nItem one', 'Agenda'],
  ['word '.repeat(30), `${'word '.repeat(12).trim()}…`],
])('an empty title defaults to the first line of %j', async (body, expectedTitle) => {
  expect((await saveNote({ title: ' ', body })).title).toBe(expectedTitle);
});

test('an edited note keeps its creation time and moves to the top', async () => {
  const firstNote = await saveNote({ title: 'First' });
  await saveNote({ title: 'Second' });
  getEnvironment().clock.now = new Date(2026, 9, 20);

  await saveNote({ id: firstNote.id, title: 'Edited' });

  expect(await searchTitles('')).toEqual(['Edited', 'Second']);
  expect((await getNoteService().findNote(firstNote.id)).createdAt).toBe(firstNote.createdAt);
  expect(await searchTitles('first')).toEqual([]);
});

test.each([
  ['REUNION', ['Réunion']],
  ['nguyen', ['Réunion']],
  ['prógress', ['Progress']],
  ['%', ['Progress']],
  ['_', ['Files']],
  ['\\', ['Files']],
  ['r_union', []],
  [' done  progress ', ['Progress']],
  ['word '.repeat(2000), []],
])('a search for %j finds %j', async (query, expectedTitles) => {
  await saveNote({ title: 'Réunion', body: 'With NGUYỄN' });
  await saveNote({ title: 'Progress', body: '95% done' });
  await saveNote({ title: 'Files', body: 'C:\\annual_plan' });

  expect(await searchTitles(query)).toEqual(expectedTitles);
});

test.each([
  ['"budget meeting"', 'Budget meeting'],
  ['meeting.', 'Budget meeting'],
  ['jumat', 'Jum’at'],
  ["jum'at", 'Jum’at'],
  ['email', 'e-mail'],
])('the query %s finds %s', async (query, expectedTitle) => {
  for (const title of ['Budget meeting', 'Jum’at', 'e-mail']) {
    await saveNote({ title });
  }

  expect(await searchTitles(query)).toEqual([expectedTitle]);
});

test.each([
  ['', 'Agenda\nItem one', 'Item one'],
  ['', `${'word '.repeat(12)}and the rest`, 'and the rest'],
  ['Budget', 'Budget cuts were approved', 'Budget cuts were approved'],
])(
  'the preview of a note titled %j with the body %j is %j',
  async (title, body, expectedPreview) => {
    expect(removeRepeatedTitle(await saveNote({ title, body }))).toBe(expectedPreview);
  },
);
