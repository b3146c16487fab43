import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_PDF_BYTES_OPTIONS } from '../../domain/options';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { TemplateRow } from '../common/TemplateRow';

/** A binding is the `value` and `onChange` props of its row. */
export function ExportOptionsCard({ templateBinding, maxBytesBinding }) {
  const { translateMessage, formatFileSize } = useLocalizer();
  const sizeOptions = MAX_PDF_BYTES_OPTIONS.map((value) => ({
    value,
    label: value === null ? translateMessage('monthlyPdf.noLimit') : formatFileSize(value),
  }));
  return (
    <SectionCard isPadded={false}>
      <TemplateRow {...templateBinding} />
      <OptionRow
        icon="file-upload-outline"
        title={translateMessage('monthlyPdf.maxFileSize')}
        options={sizeOptions}
        {...maxBytesBinding}
      />
    </SectionCard>
  );
}
