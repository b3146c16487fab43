import { useLocalizer } from '../../contexts/LocalizerContext';
import { LANGUAGE_SETTINGS, THEME_MODES } from '../../domain/options';
import { useSettingsEditor } from '../../hooks/profile/useSettingsEditor';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';

export function AppearanceSettingsCard() {
  const { translateMessage, createOptions } = useLocalizer();
  const { bindSetting } = useSettingsEditor();
  return (
    <SectionCard title={translateMessage('settings.appearanceSection')} isPadded={false}>
      <OptionRow
        icon="theme-light-dark"
        title={translateMessage('settings.theme')}
        options={createOptions(THEME_MODES, 'settings.themeModes')}
        {...bindSetting('themeMode')}
      />
      <OptionRow
        icon="translate"
        title={translateMessage('settings.language')}
        options={createOptions(LANGUAGE_SETTINGS, 'settings.languages')}
        {...bindSetting('language')}
      />
    </SectionCard>
  );
}
