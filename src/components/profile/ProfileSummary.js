import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

export function ProfileSummary({ profile, nameVariant }) {
  const jobText = [profile.position, profile.unit].filter(Boolean).join(' · ');
  return (
    <View style={layoutStyles.shrink}>
      <Text variant={nameVariant}>{profile.fullName}</Text>
      <SecondaryText variant="bodySmall">{profile.employeeId}</SecondaryText>
      {jobText !== '' && <SecondaryText variant="bodySmall">{jobText}</SecondaryText>}
    </View>
  );
}
