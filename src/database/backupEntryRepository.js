import { createTableAccess } from './tableAccess';

const TABLE = { tableName: 'backupEntries', columnNames: ['id', 'uri', 'sizeBytes'] };

/** The index of the automatic backup's directory, and the digests of the attachments in it. */
export function createBackupEntryRepository(executor) {
  const table = createTableAccess(executor, TABLE);

  /** A snapshot's entry has the `referencedDigests` of its attachments. */
  function replaceEntry({ id, uri, sizeBytes }, referencedDigests = []) {
    return executor.executeStatement(
      'REPLACE INTO backupEntries (id, uri, sizeBytes, referencedDigests) VALUES (?, ?, ?, ?)',
      [id, uri, sizeBytes, referencedDigests.join(' ')],
    );
  }

  async function isDigestReferenced(sha256) {
    return (await table.selectRecord('WHERE instr(referencedDigests, ?)', [sha256])) !== null;
  }

  /** Has no effect if the attachment was deleted meanwhile. */
  function replaceDigest(attachmentId, sha256) {
    return executor.executeStatement(
      'REPLACE INTO attachmentDigests (id, sha256) SELECT id, ? FROM attachments WHERE id = ?',
      [sha256, attachmentId],
    );
  }

  return {
    ...table,
    replaceEntry,
    isDigestReferenced,
    replaceDigest,
    listDigests: () => executor.selectRows('SELECT id, sha256 FROM attachmentDigests'),
    /** Resolves once the operations that other callers have queued are complete. */
    waitForQueue: () => executor.selectRows('SELECT 1'),
  };
}
