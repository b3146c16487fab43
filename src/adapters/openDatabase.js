import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'dayfolio.db';

export function openDatabase() {
  return openDatabaseAsync(DATABASE_NAME);
}
