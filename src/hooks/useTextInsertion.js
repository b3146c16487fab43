import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { useRouteResult } from './useRouteResult';
import { insertAtSelection } from '../utils/textInsertion';

const SINGLE_LINE_FIELD = 'outputUnit';

/**
 * Inserts the text that the note picker or Scan text returns into the Block editor's target field:
 * the one whose button was pressed, or else the one that had the focus last.
 */
export function useTextInsertion(updateInput) {
  const navigation = useNavigation();
  const stateRef = useRef({
    targetField: 'description',
    focusedField: null,
    selections: {},
    reportedSelections: {},
  });

  useRouteResult('insertedText', (insertedText) => {
    const { targetField, selections } = stateRef.current;
    updateInput((input) => {
      const { text, cursorIndex } = insertAtSelection(
        input[targetField],
        selections[targetField],
        insertedText,
      );
      selections[targetField] &&= { start: cursorIndex, end: cursorIndex };
      return {
        [targetField]: targetField === SINGLE_LINE_FIELD ? text.replaceAll('\n', ' ') : text,
      };
    });
  });

  return useMemo(
    () => ({
      handleFocus(fieldName) {
        stateRef.current.targetField = fieldName;
        stateRef.current.focusedField = fieldName;
        // Android reports the tapped position before the focus.
        stateRef.current.selections[fieldName] = stateRef.current.reportedSelections[fieldName];
      },
      handleBlur(fieldName) {
        if (stateRef.current.focusedField === fieldName) {
          stateRef.current.focusedField = null;
        }
      },
      // A field without the focus also reports selections, when its text is set or it is blurred.
      handleSelectionChange(fieldName, selection) {
        stateRef.current.reportedSelections[fieldName] = selection;
        if (stateRef.current.focusedField === fieldName) {
          stateRef.current.selections[fieldName] = selection;
        }
      },
      insertFromNote(fieldName) {
        stateRef.current.targetField = fieldName;
        navigation.navigate('NotePicker');
      },
      insertFromScan() {
        // Scanned text is multiline, so it needs a multiline field.
        if (stateRef.current.targetField === SINGLE_LINE_FIELD) {
          stateRef.current.targetField = 'implementationPoints';
        }
        navigation.navigate('ScanText', { canInsertIntoBlock: true });
      },
    }),
    [navigation],
  );
}
