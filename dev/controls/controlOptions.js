/** Each option is a switch in the control panel and the query parameter `name=value`. */
export const CONTROL_OPTIONS = [
  { name: 'sample', value: 'month', label: 'Add a sample month' },
  { name: 'microphone', value: 'denied', label: 'Microphone denied' },
  { name: 'speech', value: 'unavailable', label: 'No speech recognizer' },
  { name: 'speech', value: 'network-error', label: 'Speech loses its connection' },
  { name: 'speech', value: 'no-model', label: 'No on-device speech model' },
  { name: 'ads', value: 'none', label: 'No ads to show' },
  { name: 'ads', value: 'slow', label: 'Ads load too slowly' },
  { name: 'storage', value: 'full', label: 'Storage full' },
  { name: 'notifications', value: 'denied', label: 'Notifications denied' },
  { name: 'backupDirectory', value: 'revoked', label: 'Backup folder access revoked' },
  { name: 'backupDirectory', value: 'unsupported', label: 'Folder access ends with the app (iOS)' },
  { name: 'install', value: 'fresh', label: 'Reinstall, keeping the backup folder' },
];

export function isControlOption(name, value) {
  return CONTROL_OPTIONS.some((option) => option.name === name && option.value === value);
}
