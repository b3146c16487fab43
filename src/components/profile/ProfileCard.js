import { StyleSheet } from 'react-native';
import { Avatar, Divider, useTheme } from 'react-native-paper';

import { ProfileSummary } from './ProfileSummary';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useProfile } from '../../contexts/ProfileContext';
import { FigureRow } from '../common/FigureRow';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

export function ProfileCard({ onEdit }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const { profile } = useProfile();
  return (
    <SectionCard isPadded={false}>
      <FigureRow
        style={styles.identity}
        figure={
          <Avatar.Icon
            icon="account"
            size={56}
            color={colors.onBrand}
            style={{ backgroundColor: colors.brand }}
          />
        }
      >
        <ProfileSummary profile={profile} nameVariant="titleMedium" />
      </FigureRow>
      <Divider />
      <ListRow
        icon="account-edit-outline"
        title={translateMessage('profile.editTitle')}
        onPress={onEdit}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  identity: { padding: SPACE.md },
});
