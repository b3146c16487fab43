export function describeLastBackup(
  { lastBackupAt, period, includesAttachments = true },
  localizer,
) {
  const { translateMessage, formatDate, formatPeriod } = localizer;
  if (!lastBackupAt) {
    return translateMessage('settings.noBackup');
  }
  const text = translateMessage('settings.lastBackup', {
    dateTime: formatDate(lastBackupAt, 'dateTime'),
  });
  const limits = [
    period && translateMessage('backup.onlyPeriod', { period: formatPeriod(period) }),
    !includesAttachments && translateMessage('backup.noAttachments'),
  ].filter(Boolean);
  return limits.length > 0 ? `${text} (${limits.join(', ')})` : text;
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
