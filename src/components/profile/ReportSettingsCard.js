import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { PAPER_SIZE_IDS } from '../../domain/options';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { TemplateRow } from '../common/TemplateRow';

export function ReportSettingsCard({ children }) {
  const navigation = useNavigation();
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
      <ListRow
        icon="file-sign"
        title={translateMessage('reportFormat.title')}
        description={translateMessage('reportFormat.rowHint')}
        onPress={() => navigation.navigate('ReportFormat')}
      />
      {children}
    </SectionCard>
  );
}
