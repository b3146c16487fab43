import { useState } from 'react';
import { Divider, useTheme } from 'react-native-paper';

import { ContentOptionRows, PdfOptionRows } from './ExportOptionRows';
import { FILE_TYPE_ICONS } from './fileTypeIcons';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { EXPORT_FILE_TYPES } from '../../domain/options';
import { EXPORT_PERIOD_TYPES } from '../../domain/periods';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { TemplateRow } from '../common/TemplateRow';

/** Each of `bindings` is the `value` and `onChange` props of a row. `overview` is absent while it loads. */
export function ExportOptionsCard({ bindings, overview }) {
  const { colors } = useTheme();
  const { translateMessage, createOptions, formatFileSize } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const { photoPlacement, appendsPdfs, hasPagePerDay, maxBytes, category, note } = bindings;
  const { categories = [], hasProfileChanged } = overview ?? {};
  const isPdf = bindings.fileType.value === 'pdf';
  const activeOptions = [
    categories.find(({ id }) => id === category.value)?.name,
    note.value && translateMessage('exportOptions.summaryNote'),
    isPdf && translateMessage(`exportOptions.photoSummaries.${photoPlacement.value}`),
    isPdf && appendsPdfs.value && translateMessage('exportOptions.appendPdfs'),
    isPdf && hasPagePerDay.value && translateMessage('exportOptions.pagePerDay'),
    isPdf &&
      maxBytes.value &&
      translateMessage('exportOptions.sizeSummary', {
        size: formatFileSize(maxBytes.value),
      }).replaceAll(' ', '\u00a0'),
    hasProfileChanged &&
      bindings.usesCurrentProfile.value &&
      translateMessage('report.useCurrentProfile'),
  ];

  return (
    <SectionCard isPadded={false}>
      <OptionRow
        icon="calendar-range"
        title={translateMessage('periods.label')}
        options={createOptions(EXPORT_PERIOD_TYPES, 'periods')}
        {...bindings.periodType}
      />
      {isPdf && <TemplateRow {...bindings.template} />}
      <OptionRow
        icon={FILE_TYPE_ICONS[bindings.fileType.value]}
        title={translateMessage('exportOptions.fileType')}
        options={createOptions(EXPORT_FILE_TYPES, 'exportOptions.fileTypes')}
        {...bindings.fileType}
      />
      <ListRow
        icon="tune"
        title={translateMessage('exportOptions.title')}
        description={isExpanded ? undefined : activeOptions.filter(Boolean).join(' · ')}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={24}
            color={colors.onSurfaceVariant}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          {isPdf && <PdfOptionRows bindings={bindings} />}
          <ContentOptionRows
            bindings={bindings}
            categories={categories}
            hasProfileChanged={hasProfileChanged}
          />
        </>
      )}
    </SectionCard>
  );
}
