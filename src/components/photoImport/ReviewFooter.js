import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { FlexibleRow } from '../common/FlexibleRow';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

export function ReviewFooter({ blockCount, photoCount, onSave }) {
  const { translateMessage } = useLocalizer();
  return (
    <FlexibleRow>
      <View accessible testID="review-total">
        <SecondaryText>
          {translateMessage('photoImport.photoCount', { count: photoCount })}
        </SecondaryText>
        <Text variant="titleMedium" style={layoutStyles.bold}>
          {translateMessage('photoImport.newBlockCount', { count: blockCount })}
        </Text>
      </View>
      <ActionButton
        label={translateMessage('common.save')}
        disabled={blockCount + photoCount === 0}
        onPress={onSave}
      />
    </FlexibleRow>
  );
}
