export const DATABASE_CASES = [
  {
    title: 'parameters return as text, numbers or null, and text ends at a NUL',
    async run({ openDatabase }) {
      const database = await openDatabase();
      const parameters = ['Nguyễn 会议 🙂', 'one\0two', true, undefined, 0.1, 2 ** 53 - 1];
      const sql = `VALUES (${parameters.map(() => '?')})`;
      return (await database.getAllAsync(sql, parameters)).map(Object.values);
    },
    expected: [['Nguyễn 会议 🙂', 'one', 1, null, 0.1, 2 ** 53 - 1]],
  },
  {
    title: 'runAsync executes only its first statement and counts the changed rows',
    async run({ openDatabase }) {
      const database = await openDatabase();
      await database.execAsync('CREATE TABLE counters (n); INSERT INTO counters VALUES (1), (2)');
      const sql = 'UPDATE counters SET n = n + ?; DELETE FROM counters';
      const { changes } = await database.runAsync(sql, [10]);
      return [changes, await database.getAllAsync('SELECT n FROM counters', [])];
    },
    expected: [2, [{ n: 11 }, { n: 12 }]],
  },
  {
    title: 'a statement on a full volume rejects with the message of SQLITE_FULL',
    async run({ openDatabase, setStorageFull }) {
      const database = await openDatabase();
      await database.execAsync('CREATE TABLE texts (body)');
      await setStorageFull(true);
      const [{ reason }] = await Promise.allSettled([
        database.runAsync('INSERT INTO texts VALUES (?)', ['a'.repeat(1_000_000)]),
      ]);
      await setStorageFull(false);
      const rows = await database.getAllAsync('SELECT 1 FROM texts', []);
      return [/database or disk is full/.test(reason?.message), rows];
    },
    expected: [true, []],
  },
];
