import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '../common/SecondaryText';

export function ProfileSummary({ profile, nameVariant }) {
  const jobText = [profile.position, profile.unit].filter(Boolean).join(' · ');
  return (
    <View>
      <Text variant={nameVariant}>{profile.fullName}</Text>
      <SecondaryText variant="bodySmall">{profile.employeeId}</SecondaryText>
      {jobText !== '' && <SecondaryText variant="bodySmall">{jobText}</SecondaryText>}
    </View>
  );
}
