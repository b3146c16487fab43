import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionTiles } from '../common/ActionTiles';

/** One row, so that the text stays visible above the keyboard. The last action is the main one. */
export function ResultActions({ scan, canInsertIntoBlock }) {
  const { translateMessage } = useLocalizer();
  const actions = [
    { icon: 'content-copy', labelKey: 'scan.copy', onPress: scan.copyText },
    { icon: 'note-plus-outline', labelKey: 'scan.saveAsNote', onPress: scan.saveAsNote },
    canInsertIntoBlock && {
      icon: 'text-box-plus-outline',
      labelKey: 'scan.insertIntoBlock',
      onPress: scan.insertIntoBlock,
    },
  ].filter(Boolean);

  return (
    <ActionTiles
      actions={actions.map(({ labelKey, ...action }, index) => ({
        ...action,
        label: translateMessage(labelKey),
        mode: index === actions.length - 1 ? 'contained' : 'tonal',
        disabled: !scan.hasText,
      }))}
    />
  );
}
