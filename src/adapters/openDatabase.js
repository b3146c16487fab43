import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'dayfolio.db';

// On Android a second open shares the first one's native object, which is closed as soon as either
// JavaScript object is garbage collected.
let connectionPromise = null;

export function openDatabase() {
  connectionPromise ??= openDatabaseAsync(DATABASE_NAME).catch((error) => {
    connectionPromise = null;
    throw error;
  });
  return connectionPromise;
}
