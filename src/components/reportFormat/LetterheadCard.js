import { Image, StyleSheet, View } from 'react-native';

import { FormatField } from './FormatField';
import { MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { LETTERHEAD_KINDS } from '../../domain/options';
import { createJpegDataUri } from '../../utils/dataUris';
import { ActionButton } from '../common/ActionButton';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';
import { SegmentedControl } from '../common/SegmentedControl';

/** `editor` is the result of `useReportFormatEditor`. */
export function LetterheadCard({ editor }) {
  const { translateMessage, createOptions } = useLocalizer();
  const { letterheadKind } = editor.reportFormat;
  const title = translateMessage('reportFormat.letterhead');
  return (
    <SectionCard title={title}>
      <SegmentedControl
        label={title}
        options={createOptions(LETTERHEAD_KINDS, 'reportFormat.letterheadKinds')}
        {...editor.bindField('letterheadKind')}
      />
      {letterheadKind === 'text' && (
        <>
          <FormatField
            multiline
            editor={editor}
            fieldName="officeName"
            minHeight={96}
            placeholder={translateMessage('reportFormat.officeNameExample')}
          />
          <FormatField multiline editor={editor} fieldName="officeAddress" />
          <ImageField editor={editor} fieldName="logoImage" imageStyle={styles.logo} />
        </>
      )}
      {letterheadKind === 'image' && (
        <>
          <SecondaryText>{translateMessage('reportFormat.imageHint')}</SecondaryText>
          <ImageField editor={editor} fieldName="letterheadImage" imageStyle={styles.letterhead} />
        </>
      )}
    </SectionCard>
  );
}

function ImageField({ editor, fieldName, imageStyle }) {
  const { translateMessage } = useLocalizer();
  const { value: base64, onChange } = editor.bindField(fieldName);
  return (
    <View style={layoutStyles.wrappingRow}>
      {base64 && (
        <Image
          aria-hidden
          resizeMode="contain"
          source={{ uri: createJpegDataUri(base64) }}
          style={imageStyle}
        />
      )}
      <ActionButton
        mode="outlined"
        label={translateMessage(`reportFormat.${fieldName}.choose`)}
        onPress={() => editor.pickImage(fieldName)}
      />
      {base64 && (
        <IconAction
          icon="delete-outline"
          label={translateMessage(`reportFormat.${fieldName}.remove`)}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  letterhead: { width: '100%', height: 72 },
});
