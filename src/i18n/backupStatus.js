export function describeLastBackup({ lastBackupAt, period }, localizer) {
  const { translateMessage, formatDate, formatPeriod } = localizer;
  if (!lastBackupAt) {
    return translateMessage('settings.noBackup');
  }
  const text = translateMessage('settings.lastBackup', {
    dateTime: formatDate(lastBackupAt, 'dateTime'),
  });
  return period
    ? translateMessage('backup.lastPeriodBackup', { text, period: formatPeriod(period) })
    : text;
}

/** `status` is the result of `automaticBackupService.getStatus`. */
export function describeAutomaticStatus(status, localizer) {
  if (status.failureReason) {
    return localizer.translateMessage('automaticBackup.failedTitle');
  }
  return status.mode === 'off'
    ? localizer.translateMessage('automaticBackup.off')
    : describeLastBackup(status, localizer);
}
