import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { ListRow } from '../common/ListRow';

/** `value` is the chosen note's `{ id, title }`, or null. The picker returns it to the screen. */
export function SummaryNoteRow({ value: note, onChange }) {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  return (
    <View style={[layoutStyles.row, note && styles.withAction]}>
      <View style={layoutStyles.fill}>
        <ListRow
          icon="note-text-outline"
          title={translateMessage('exportOptions.summaryNote')}
          description={note?.title ?? translateMessage('exportOptions.summaryNoteHint')}
          trailing={note ? null : undefined}
          onPress={() => navigation.navigate('SummaryNotePicker')}
        />
      </View>
      {note && (
        <IconAction
          icon="close"
          label={translateMessage('exportOptions.removeSummaryNote')}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { gap: 0, paddingRight: SPACE.xs },
});
