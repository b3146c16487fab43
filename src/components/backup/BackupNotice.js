import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useBackupAction } from '../../hooks/backup/useBackupAction';
import { useBackupNotice } from '../../hooks/backup/useBackupNotice';
import { ActionButton } from '../common/ActionButton';
import { Icon } from '../common/Icon';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';

const ACTION_NAMES_BY_KIND = {
  offer: ['chooseDirectory'],
  overdue: ['chooseDirectory', 'createFile'],
  paused: ['chooseDirectory'],
  unfinished: ['runBackup'],
  monthly: ['createFile'],
};

/** History's offer or prompt. It is part of the list, so it never needs an answer. */
export function BackupNotice() {
  const { colors } = useTheme();
  const { translateMessage, formatDate } = useLocalizer();
  const { notice, dismissNotice } = useBackupNotice();
  const createAction = useBackupAction();
  // BackupFailureNotice is then History's only message.
  if (!notice || notice.kind === 'failure') {
    return null;
  }

  return (
    <View
      role="status"
      style={[styles.container, styles.prompt, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.header}>
        <View style={styles.message}>
          <Icon name="shield-outline" size={20} color={colors.primary} />
          <Text variant="bodyMedium" style={layoutStyles.fill}>
            {translateMessage(`backupNotices.${notice.kind}`, {
              date: notice.since && formatDate(notice.since, 'medium'),
            })}
          </Text>
        </View>
        <IconAction
          icon="close"
          label={translateMessage('backupNotices.dismiss')}
          onPress={dismissNotice}
        />
      </View>
      <View style={styles.actions}>
        {ACTION_NAMES_BY_KIND[notice.kind].map((name) => (
          <ActionButton key={name} mode="text" {...createAction(name)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACE.sm },
  prompt: { borderWidth: 1, borderRadius: RADIUS.card },
  header: { flexDirection: 'row' },
  message: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingTop: SPACE.md - 2,
    paddingLeft: SPACE.md,
  },
  // On the right they would be under the floating buttons.
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
