import { OptionRow } from './OptionRow';
import { TemplateThumbnail } from './TemplateThumbnail';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { TEMPLATE_IDS } from '../../domain/options';

export function TemplateRow(rowProps) {
  const { translateMessage } = useLocalizer();
  const options = TEMPLATE_IDS.map((templateId) => ({
    value: templateId,
    label: translateMessage(`templates.${templateId}.name`),
    description: translateMessage(`templates.${templateId}.description`),
    illustration: <TemplateThumbnail templateId={templateId} />,
  }));
  return (
    <OptionRow
      icon="file-document-outline"
      title={translateMessage('templates.label')}
      options={options}
      {...rowProps}
    />
  );
}
