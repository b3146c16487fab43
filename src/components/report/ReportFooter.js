import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { calculateTotalMinutes } from '../../domain/blocks';
import { MAX_BLOCKS_PER_REPORT } from '../../domain/limits';
import { ActionButton } from '../common/ActionButton';
import { FlexibleRow } from '../common/FlexibleRow';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

/** `editor` is the result of `useReportEditor`. */
export function ReportFooter({ report, editor }) {
  const { translateMessage, formatDuration } = useLocalizer();
  const isFinal = report.status === 'final';
  const isEmpty = report.blocks.length === 0;

  return (
    <>
      <FlexibleRow>
        <View accessible testID="daily-total">
          <SecondaryText>{translateMessage('report.dailyTotal')}</SecondaryText>
          <Text variant="titleMedium" style={layoutStyles.bold}>
            {formatDuration(calculateTotalMinutes(report.blocks))}
          </Text>
        </View>
        <ActionButton
          mode={isEmpty ? 'contained' : 'tonal'}
          icon="plus"
          label={translateMessage('report.addBlock')}
          disabled={report.blocks.length >= MAX_BLOCKS_PER_REPORT}
          onPress={editor.openBlock}
        />
      </FlexibleRow>
      <FlexibleRow>
        <ActionButton
          mode={isFinal ? 'contained' : 'outlined'}
          icon="file-export-outline"
          label={translateMessage('report.exportPdf')}
          disabled={isEmpty}
          onPress={editor.exportPdf}
        />
        {isFinal ? (
          <ActionButton
            mode="outlined"
            label={translateMessage('report.reopenToDraft')}
            onPress={editor.reopenReport}
          />
        ) : (
          <ActionButton
            icon="check"
            label={translateMessage('report.markFinal')}
            disabled={isEmpty}
            onPress={editor.markFinal}
          />
        )}
      </FlexibleRow>
    </>
  );
}
