import { Platform } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIdentity } from '../components/app/AppIdentity';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

// Only Android can deny an app the network, and prove that a speech model is installed.
const PLATFORM_KEY = Platform.OS === 'ios' ? 'ios' : 'android';
const SECTIONS = [
  ['about.dataTitle', 'about.dataMessage'],
  ['about.networkTitle', `about.networkMessage.${PLATFORM_KEY}`],
  ['about.speechTitle', `about.speechMessage.${PLATFORM_KEY}`],
];

export function AboutScreen() {
  const { translateMessage } = useLocalizer();
  const { device } = useServices().adapters;
  return (
    <ScreenLayout title={translateMessage('about.title')}>
      {/* Without a control inside it, the content needs its own tab stop to scroll by keyboard. */}
      <ScrollContent tabIndex={0}>
        <AppIdentity
          title={translateMessage('about.appName')}
          message={translateMessage('about.version', { version: device.appVersion })}
        />
        {SECTIONS.map(([titleKey, messageKey]) => (
          <SectionCard key={titleKey} title={translateMessage(titleKey)}>
            <Text variant="bodyMedium">{translateMessage(messageKey)}</Text>
          </SectionCard>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
