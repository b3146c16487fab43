import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { omitFields } from '../../utils/collections';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SectionCard } from '../common/SectionCard';

const ICONS_BY_TOPIC = {
  schedule: 'sync',
  temporaryAccess: 'timer-sand',
  retention: 'history',
  location: 'cellphone',
  privacy: 'lock-open-outline',
};

export function AutomaticBackupGuide({ canKeepPermission }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const omittedTopic = canKeepPermission ? 'temporaryAccess' : 'schedule';
  return (
    <SectionCard title={translateMessage('automaticBackup.guideTitle')}>
      {Object.keys(omitFields(ICONS_BY_TOPIC, [omittedTopic])).map((topic) => (
        <View key={topic} style={styles.row}>
          <Icon name={ICONS_BY_TOPIC[topic]} size={20} color={colors.primary} />
          <Text variant="bodyMedium" style={layoutStyles.fill}>
            {translateMessage(`automaticBackup.guide.${topic}`)}
          </Text>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm + SPACE.xs, paddingTop: SPACE.xs },
});
