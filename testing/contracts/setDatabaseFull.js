/** SQLite raises the limit to the current size, so with a limit of 1 the database cannot grow. */
export function setDatabaseFull(connection, isFull) {
  return connection.execAsync(`PRAGMA max_page_count = ${isFull ? 1 : 2 ** 30}`);
}
