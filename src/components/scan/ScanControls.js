import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { AutoSelectField } from '../common/AutoSelectField';
import { FlexibleRow } from '../common/FlexibleRow';
import { ProgressPanel } from '../common/ProgressPanel';

const MIN_FIELD_WIDTH = 90;

/** Scan, with Rotate for an image or the page range for a PDF. `scan` is from `useTextScan`. */
export function ScanControls({ scan: { scanFile, pageRange, rotateImage, startScan } }) {
  const { translateMessage } = useLocalizer();
  const scanButton = (
    <ActionButton
      icon="text-recognition"
      label={translateMessage('scan.start')}
      onPress={startScan}
    />
  );

  function renderPageField(fieldName) {
    const error = pageRange.validationErrors?.[fieldName];
    return (
      <AutoSelectField
        label={translateMessage(`scan.${fieldName}`)}
        value={pageRange.input[fieldName]}
        errorMessage={error && translateMessage(`scan.rangeErrors.${error.code}`, error.details)}
        inputMode="numeric"
        enterKeyHint="done"
        onChangeText={(text) => pageRange.setField(fieldName, text)}
      />
    );
  }

  if (scanFile.kind === 'image') {
    return (
      <FlexibleRow>
        <ActionButton
          mode="tonal"
          icon="rotate-right"
          label={translateMessage('scan.rotate')}
          onPress={rotateImage}
        />
        {scanButton}
      </FlexibleRow>
    );
  }
  if (scanFile.pageCount === null) {
    return <ProgressPanel label={translateMessage('scan.opening')} />;
  }
  return (
    <>
      <FlexibleRow minItemWidth={MIN_FIELD_WIDTH}>
        {renderPageField('firstPage')}
        {renderPageField('lastPage')}
      </FlexibleRow>
      {scanButton}
    </>
  );
}
