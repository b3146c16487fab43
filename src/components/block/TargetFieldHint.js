import { useLocalizer } from '../../contexts/LocalizerContext';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';

/** Names the Block editor's field that scanned or dictated text will be inserted into. */
export function TargetFieldHint({ fieldName }) {
  const { translateMessage } = useLocalizer();
  return (
    <SecondaryText style={layoutStyles.centeredText}>
      {translateMessage('block.targetField', { field: translateMessage(`block.${fieldName}`) })}
    </SecondaryText>
  );
}
