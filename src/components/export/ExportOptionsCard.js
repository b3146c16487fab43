import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_PDF_BYTES_OPTIONS } from '../../domain/options';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';
import { TemplateRow } from '../common/TemplateRow';

/** A binding is the `value` and `onChange` props of its row. `profileBinding` is optional. */
export function ExportOptionsCard({ templateBinding, maxBytesBinding, profileBinding }) {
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
      {profileBinding && (
        <SwitchRow
          icon="account-sync-outline"
          title={translateMessage('report.useCurrentProfile')}
          description={translateMessage('monthlyPdf.currentProfileHint')}
          {...profileBinding}
        />
      )}
    </SectionCard>
  );
}
