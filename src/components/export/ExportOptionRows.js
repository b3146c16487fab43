import { AppendPdfsRow } from './AppendPdfsRow';
import { MonthStartRow } from './MonthStartRow';
import { SummaryNoteRow } from './SummaryNoteRow';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { MAX_PDF_BYTES_OPTIONS, PHOTO_PLACEMENTS } from '../../domain/options';
import { DateTimeRow } from '../common/DateTimeRow';
import { OptionRow } from '../common/OptionRow';
import { SwitchRow } from '../common/SwitchRow';

export function PdfOptionRows({ bindings }) {
  const { translateMessage, createOptions, formatFileSize } = useLocalizer();
  const sizeOptions = MAX_PDF_BYTES_OPTIONS.map((value) => ({
    value,
    label: value === null ? translateMessage('exportOptions.noLimit') : formatFileSize(value),
  }));
  return (
    <>
      <OptionRow
        icon="image-multiple-outline"
        title={translateMessage('exportOptions.photos')}
        options={createOptions(PHOTO_PLACEMENTS, 'exportOptions.photoPlacements')}
        {...bindings.photoPlacement}
      />
      <AppendPdfsRow {...bindings.appendsPdfs} />
      <SwitchRow
        icon="file-multiple-outline"
        title={translateMessage('exportOptions.pagePerDay')}
        {...bindings.hasPagePerDay}
      />
      <OptionRow
        icon="file-upload-outline"
        title={translateMessage('exportOptions.maxFileSize')}
        options={sizeOptions}
        {...bindings.maxBytes}
      />
    </>
  );
}

/** The options that apply to both file types. */
export function ContentOptionRows({ bindings, categories, hasProfileChanged }) {
  const { translateMessage } = useLocalizer();
  const categoryOptions = [
    { value: null, label: translateMessage('exportOptions.allCategories') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      {categories.length > 0 && (
        <OptionRow
          icon="shape-outline"
          title={translateMessage('categories.field')}
          options={categoryOptions}
          {...bindings.category}
        />
      )}
      <SummaryNoteRow {...bindings.note} />
      <DateTimeRow
        allowsFuture
        mode="date"
        icon="calendar-edit"
        title={translateMessage('exportOptions.signingDate')}
        {...bindings.signingDate}
      />
      {bindings.periodType.value === 'month' && <MonthStartRow {...bindings.monthStartDay} />}
      {hasProfileChanged && (
        <SwitchRow
          icon="account-sync-outline"
          title={translateMessage('report.useCurrentProfile')}
          description={translateMessage('exportOptions.currentProfileHint')}
          {...bindings.usesCurrentProfile}
        />
      )}
    </>
  );
}
