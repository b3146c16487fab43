import { RestoreRows } from './RestoreRows';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { SectionCard } from '../common/SectionCard';

/** The first-run screen's alternatives to typing a profile. */
export function RestoreOptionsCard() {
  const { translateMessage } = useLocalizer();
  return (
    <SectionCard title={translateMessage('profile.restoreHint')} isPadded={false}>
      <RestoreRows />
    </SectionCard>
  );
}
