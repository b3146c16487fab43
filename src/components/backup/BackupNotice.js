import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { BackupFailure } from './BackupFailure';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useBackupNotice } from '../../hooks/backup/useBackupNotice';
import { ActionButton } from '../common/ActionButton';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';

/** History's one message about backups. It is part of the list, so it never needs an answer. */
export function BackupNotice() {
  const { colors } = useTheme();
  const { translateMessage, formatDate } = useLocalizer();
  const { notice, actions, dismissNotice } = useBackupNotice();
  if (!notice) {
    return null;
  }
  if (notice.kind === 'failure') {
    return (
      <View style={styles.container}>
        <BackupFailure reason={notice.failureReason} action={actions[0]} />
      </View>
    );
  }

  return (
    <View
      role="status"
      style={[styles.container, styles.prompt, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.header}>
        <View style={styles.message}>
          <Icon source="shield-outline" size={20} color={colors.primary} />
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
        {actions.map((action) => (
          <ActionButton key={action.label} mode="text" {...action} />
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
