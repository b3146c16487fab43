import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { CategoryField } from '../categories/CategoryField';
import { FlexibleRow } from '../common/FlexibleRow';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

/** The optional fields of a proposed block. Collapsed, it previews them, so none is saved unseen. */
export function ProposalDetails({ categoryName, ...fieldProps }) {
  const { input, validationErrors } = fieldProps;
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || Object.keys(validationErrors).length > 0;
  const label = translateMessage('photoImport.details');
  const previewLines = isExpanded
    ? []
    : [
        input.implementationPoints.trim().replaceAll('\n', ' · '),
        [`${input.outputQty} ${input.outputUnit}`.trim(), input.output.trim()]
          .filter(Boolean)
          .join(' · '),
        categoryName,
      ].filter(Boolean);

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={previewLines.join('. ')}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
        style={[layoutStyles.row, styles.toggle]}
      >
        <View style={layoutStyles.fill}>
          {(previewLines.length > 0 ? previewLines : [label]).map((line, index) => (
            <SecondaryText key={index} numberOfLines={1}>
              {line}
            </SecondaryText>
          ))}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={24}
          color={colors.onSurfaceVariant}
        />
      </Touchable>
      {isExpanded && <DetailFields {...fieldProps} onFocus={() => setIsOpened(true)} />}
    </>
  );
}

function DetailFields({ input, validationErrors, updateInput, onFocus }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const bindField = (fieldName) => ({
    label: translateMessage(`block.${fieldName}`),
    value: input[fieldName],
    errorMessage: getValidationMessage(validationErrors[fieldName]),
    onChangeText: (text) => updateInput(() => ({ [fieldName]: text })),
    onFocus,
  });
  return (
    <>
      <TextField multiline {...bindField('implementationPoints')} />
      <TextField multiline {...bindField('output')} />
      <FlexibleRow minItemWidth={120}>
        <TextField inputMode="decimal" {...bindField('outputQty')} />
        <TextField autoCapitalize="none" {...bindField('outputUnit')} />
      </FlexibleRow>
      <CategoryField
        value={input.categoryId}
        onChange={(categoryId) => updateInput(() => ({ categoryId }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm + SPACE.xs,
  },
});
