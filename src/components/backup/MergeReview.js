import { StyleSheet, View } from 'react-native';

import { DifferenceCard } from './DifferenceCard';
import { OmissionList } from './OmissionList';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { CardList } from '../common/CardList';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';

/** `review` is the result of `useMergeReview`. `children` appear above it. */
export function MergeReview({ review, children }) {
  const { translateMessage } = useLocalizer();
  const { differences, omissions, prefersBackup } = review;
  const choices = new Set(differences.map(({ id }) => prefersBackup(id)));

  const header = (
    <View style={styles.header}>
      {children}
      {differences.length > 0 && (
        <Notice
          title={translateMessage('merge.differenceCount', { count: differences.length })}
          message={translateMessage('merge.reviewHint')}
        />
      )}
      {differences.length > 1 && (
        <SegmentedControl
          label={translateMessage('merge.chooseAll')}
          options={[
            { value: false, label: translateMessage('merge.allLocal') },
            { value: true, label: translateMessage('merge.allBackup') },
          ]}
          value={choices.size === 1 ? choices.has(true) : null}
          onChange={review.chooseAllVersions}
        />
      )}
      <OmissionList
        title={translateMessage('merge.plannedOmissions')}
        omissions={omissions.filter(({ reason }) => reason !== 'versionKept')}
      />
    </View>
  );

  return (
    <CardList
      query={{ data: differences }}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <DifferenceCard
          {...item}
          isBackupChosen={prefersBackup(item.id)}
          onChoose={(isBackup) => review.chooseVersion(item.id, isBackup)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
});
