import { useLocalizer } from '../../contexts/LocalizerContext';
import { ListRow } from '../common/ListRow';
import { SectionCard } from '../common/SectionCard';

/** One installation's automatic backups, newest first. */
export function SnapshotList({ installation: { isOwn, snapshots }, onSelect }) {
  const { translateMessage, formatDate } = useLocalizer();
  return (
    <SectionCard
      title={translateMessage(`restore.directory.${isOwn ? 'ownBackups' : 'otherBackups'}`)}
      isPadded={false}
    >
      {snapshots.map(({ uri, dateTime }, index) => (
        <ListRow
          key={uri}
          icon="history"
          title={formatDate(dateTime, 'dateTime')}
          description={index === 0 ? translateMessage('restore.directory.newest') : undefined}
          onPress={() => onSelect(index)}
        />
      ))}
    </SectionCard>
  );
}
