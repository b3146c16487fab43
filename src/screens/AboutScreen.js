import { Text } from 'react-native-paper';

import { AppIdentity } from '../components/app/AppIdentity';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionCard } from '../components/common/SectionCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';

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
        <SectionCard title={translateMessage('about.dataTitle')}>
          <Text variant="bodyMedium">{translateMessage('about.dataMessage')}</Text>
        </SectionCard>
        <SectionCard title={translateMessage('about.networkTitle')}>
          <Text variant="bodyMedium">{translateMessage('about.networkMessage')}</Text>
        </SectionCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
