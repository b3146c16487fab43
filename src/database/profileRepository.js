import { createPlaceholders } from './statements';
import { PROFILE_FIELDS } from '../domain/profile';

const COLUMNS = ['id', ...PROFILE_FIELDS, 'updatedAt'];

export function createProfileRepository(executor) {
  async function findProfile() {
    const [profile] = await executor.selectRows(`SELECT ${COLUMNS} FROM profile`);
    return profile ?? null;
  }

  function replaceProfile(profile) {
    return executor.executeStatement(
      `REPLACE INTO profile (singleton, ${COLUMNS}) VALUES (1, ${createPlaceholders(COLUMNS)})`,
      COLUMNS.map((columnName) => profile[columnName]),
    );
  }

  return { findProfile, replaceProfile };
}
