/** History's one message about backups. */
export function BackupNotice() {
  return null;
}
