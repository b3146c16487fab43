import { setUpEnvironment } from '../../testing/setUpEnvironment';

const getEnvironment = setUpEnvironment();

test('a result is reused until the next write, and is not stored if a write occurs while it loads', async () => {
  const { queryCache, noteService } = getEnvironment().services;
  const saveNote = () => noteService.saveNote({ body: 'Text', source: 'typed' });
  const query = { cacheKey: 'notes', loadData: () => noteService.searchNotes('', 10) };

  const result = await queryCache.loadResult(query);
  expect(await queryCache.loadResult(query)).toBe(result);

  await saveNote();
  expect(await queryCache.loadResult(query)).toHaveLength(1);

  await queryCache.loadResult({
    cacheKey: 'stale',
    loadData: () => query.loadData().finally(saveNote),
  });
  expect(queryCache.getResult('stale')).toBeUndefined();
});
