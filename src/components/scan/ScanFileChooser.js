import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_PAGES_PER_SCAN } from '../../domain/pageRange';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';

const PICKERS = [
  { name: 'camera', icon: 'camera-outline', labelKey: 'attachments.takePhoto', mode: 'contained' },
  { name: 'library', icon: 'image-outline', labelKey: 'scan.chooseImage', mode: 'tonal' },
  { name: 'documents', icon: 'file-pdf-box', labelKey: 'scan.choosePdf', mode: 'tonal' },
];

export function ScanFileChooser({ isPicking, isPdfUnreadable, onPick }) {
  const { translateMessage } = useLocalizer();
  const [lastPickerName, setLastPickerName] = useState(null);

  return (
    <ScrollContent>
      {isPdfUnreadable && (
        <Notice
          tone="error"
          title={translateMessage('errors.PDF_UNREADABLE')}
          message={translateMessage('scan.unreadableHint')}
        />
      )}
      <EmptyState
        icon="text-recognition"
        title={translateMessage('scan.introTitle')}
        message={translateMessage('scan.introMessage', { limit: MAX_PAGES_PER_SCAN })}
      >
        {PICKERS.map(({ name, icon, labelKey, mode }) => (
          <ActionButton
            key={name}
            mode={mode}
            icon={icon}
            label={translateMessage(labelKey)}
            isLoading={isPicking && name === lastPickerName}
            style={styles.button}
            onPress={() => {
              setLastPickerName(name);
              onPick(name);
            }}
          />
        ))}
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  button: { width: 256 },
});
