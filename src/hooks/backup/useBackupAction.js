import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';

const ACTIONS = {
  chooseDirectory: {
    labelKey: 'restore.directory.choose',
    route: ['AutomaticBackup', { action: 'chooseDirectory' }],
  },
  runBackup: {
    labelKey: 'automaticBackup.runBackup',
    route: ['AutomaticBackup', { action: 'runBackup' }],
  },
  createFile: { labelKey: 'settings.backup', route: ['Backup'] },
};

/** Returns `createAction(name)`, which gives the props of a button in History's backup messages. */
export function useBackupAction() {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  return (name) => ({
    label: translateMessage(ACTIONS[name].labelKey),
    onPress: () => navigation.navigate(...ACTIONS[name].route),
  });
}
