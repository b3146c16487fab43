import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { RECORD_TYPES } from '../../services/backup/recordTypes';
import { markDifferingLines } from '../../utils/lineDifferences';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { Touchable } from '../common/Touchable';

// These first lines identify a record, so they are shown even where both versions have them.
const CONTEXT_LINE_COUNT = 3;

/** Both versions of a record, as radio buttons. The lines that differ are bold. */
export function DifferenceCard({
  typeName,
  localRecord,
  backupRecord,
  withheldBlockCount,
  isBackupChosen,
  onChoose,
}) {
  const localizer = useLocalizer();
  const title = localizer.translateMessage(`merge.types.${typeName}`);
  const [localVersion, backupVersion] = [localRecord, backupRecord].map((record) => ({
    updatedAt: record.updatedAt,
    lines: RECORD_TYPES[typeName]
      .describeRecord(record, localizer)
      .filter(Boolean)
      .join('\n')
      .split('\n'),
  }));

  return (
    <SectionCard title={title}>
      {typeName === 'reports' && (
        <SecondaryText>
          {localizer.translateMessage(
            withheldBlockCount > 0 ? 'merge.finalReportHint' : 'merge.reportHint',
            { count: withheldBlockCount },
          )}
        </SecondaryText>
      )}
      <View role="radiogroup" aria-label={title} style={styles.versions}>
        <VersionOption
          label={localizer.translateMessage('merge.localVersion')}
          version={localVersion}
          otherVersion={backupVersion}
          isChecked={!isBackupChosen}
          onPress={() => onChoose(false)}
        />
        <VersionOption
          label={localizer.translateMessage('merge.backupVersion')}
          version={backupVersion}
          otherVersion={localVersion}
          isChecked={isBackupChosen}
          onPress={() => onChoose(true)}
        />
      </View>
    </SectionCard>
  );
}

function VersionOption({ label, version, otherVersion, isChecked, onPress }) {
  const { colors } = useTheme();
  const { translateMessage, formatDate } = useLocalizer();
  const marks = markDifferingLines(version.lines, otherVersion.lines);
  // The line before a difference is its context.
  const lines = version.lines
    .map((text, index) => ({ text, isDifferent: marks[index] }))
    .filter((_, index) => index < CONTEXT_LINE_COUNT || marks[index] || marks[index + 1]);
  const borderColor = isChecked ? colors.primary : colors.outlineVariant;

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.version, { borderColor, backgroundColor: colors.surface }]}
    >
      <View style={layoutStyles.wrappingRow}>
        <Icon
          name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={isChecked ? colors.primary : colors.onSurfaceVariant}
        />
        <Text variant="titleSmall">{label}</Text>
        {version.updatedAt > otherVersion.updatedAt && (
          <Text
            variant="labelMedium"
            style={[
              styles.badge,
              { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
            ]}
          >
            {translateMessage('merge.newer')}
          </Text>
        )}
      </View>
      {lines.map(({ text, isDifferent }, index) => (
        <Text key={index} variant="bodyMedium" style={isDifferent && layoutStyles.bold}>
          {text}
        </Text>
      ))}
      {version.updatedAt && (
        <SecondaryText variant="bodySmall">
          {translateMessage('merge.changedAt', {
            dateTime: formatDate(version.updatedAt, 'dateTime'),
          })}
        </SecondaryText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  versions: { gap: SPACE.sm },
  version: { padding: SPACE.sm + SPACE.xs, gap: 2, borderWidth: 2, borderRadius: RADIUS.control },
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.control },
});
