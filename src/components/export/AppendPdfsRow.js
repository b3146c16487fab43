import { useLocalizer } from '../../contexts/LocalizerContext';
import { SwitchRow } from '../common/SwitchRow';

export function AppendPdfsRow({ value, onChange }) {
  const { translateMessage } = useLocalizer();
  return (
    <SwitchRow
      icon="paperclip"
      title={translateMessage('exportOptions.appendPdfs')}
      description={value && translateMessage('exportOptions.appendPdfsHint')}
      value={value}
      onChange={onChange}
    />
  );
}
