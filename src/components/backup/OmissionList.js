import { WarningList } from './WarningList';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { RECORD_TYPES } from '../../services/backup/recordTypes';

/** Names each record that Merge leaves out, with the reason. */
export function OmissionList({ title, omissions }) {
  const localizer = useLocalizer();

  function formatOmission({ typeName, record, reason }) {
    const [name] = RECORD_TYPES[typeName].describeRecord(record, localizer);
    return localizer.translateMessage('merge.omission', {
      type: localizer.translateMessage(`merge.types.${typeName}`),
      name: name.split('\n', 2).join(', '),
      reason: localizer.translateMessage(`merge.reasons.${reason}`),
    });
  }

  return <WarningList title={title} items={omissions} formatItem={formatOmission} />;
}
