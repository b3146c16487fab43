import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { insertAtSelection } from '../../utils/textInsertion';
import { useRouteResult } from '../common/useRouteResult';

const SINGLE_LINE_FIELD = 'outputUnit';

/** Tracks the target field and the cursor of each field, from the events of InsertableField. */
function createCursorTracker() {
  let targetField = 'description';
  let focusedField = null;
  let selections = {};
  let reportedSelections = {};

  return {
    handleFocus(fieldName) {
      targetField = fieldName;
      focusedField = fieldName;
      // Android reports the tapped position before the focus.
      selections[fieldName] = reportedSelections[fieldName];
    },
    handleBlur(fieldName) {
      focusedField = focusedField === fieldName ? null : focusedField;
    },
    // A field without the focus also reports selections, when its text is set or it is blurred.
    handleSelectionChange(fieldName, selection) {
      reportedSelections[fieldName] = selection;
      if (focusedField === fieldName) {
        selections[fieldName] = selection;
      }
    },
    /** For text that was not typed: a cursor position in the replaced text means nothing. */
    resetCursors() {
      Keyboard.dismiss();
      focusedField = null;
      selections = {};
      reportedSelections = {};
    },
    /** Without `fieldName`, selects the last focused field that takes several lines. */
    selectTargetField(fieldName) {
      targetField =
        fieldName ?? (targetField === SINGLE_LINE_FIELD ? 'implementationPoints' : targetField);
      return targetField;
    },
    insertText(input, insertedText) {
      const { text, cursorIndex } = insertAtSelection(
        input[targetField],
        selections[targetField],
        insertedText,
      );
      selections[targetField] &&= { start: cursorIndex, end: cursorIndex };
      return {
        [targetField]: targetField === SINGLE_LINE_FIELD ? text.replaceAll('\n', ' ') : text,
      };
    },
  };
}

/**
 * Inserts the text that the note picker, Scan text or dictation returns into the Block editor's
 * target field: the one whose button was pressed, or else the one that had the focus last.
 */
export function useTextInsertion(updateInput) {
  const navigation = useNavigation();
  const [tracker] = useState(createCursorTracker);

  useRouteResult('insertedText', (text) => updateInput((input) => tracker.insertText(input, text)));

  return {
    ...tracker,
    requestText: (routeName, fieldName) =>
      navigation.navigate(routeName, { targetField: tracker.selectTargetField(fieldName) }),
  };
}
