import { useLocalizer } from '../../contexts/LocalizerContext';
import { PAPER_SIZE_IDS } from '../../domain/options';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { TemplateRow } from '../common/TemplateRow';

export function ReportSettingsCard() {
  const { translateMessage, createOptions } = useLocalizer();
  const { bindSetting } = useSettingsEditor();
  return (
    <SectionCard title={translateMessage('settings.reportsSection')} isPadded={false}>
      <TemplateRow
        title={translateMessage('settings.defaultTemplate')}
        {...bindSetting('defaultTemplateId')}
      />
      <OptionRow
        icon="printer-outline"
        title={translateMessage('settings.paperSize')}
        options={createOptions(PAPER_SIZE_IDS, 'settings.paperSizes')}
        {...bindSetting('paperSize')}
      />
    </SectionCard>
  );
}
