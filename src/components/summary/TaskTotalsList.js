import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RatioBar } from './RatioBar';
import { SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { describeWorkTotals } from '../../i18n/calendarDescriptions';
import { ActionButton } from '../common/ActionButton';
import { SecondaryText } from '../common/SecondaryText';

const INITIAL_TASK_COUNT = 6;
// A year can have a thousand tasks, which are too many to mount at once.
const PAGE_SIZE = 30;

/** `tasks` are those of `calculateSummary`. With `maxMinutes`, each has a bar that is full at that duration. */
export function TaskTotalsList({ tasks, maxMinutes }) {
  const localizer = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TASK_COUNT);
  const nextCount = Math.min(PAGE_SIZE, tasks.length - visibleCount);

  return (
    <>
      {tasks.slice(0, visibleCount).map((task) => (
        <View key={task.taskKey} accessible style={maxMinutes && styles.taskWithBar}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {task.description}
          </Text>
          {maxMinutes && <RatioBar ratio={task.totalMinutes / maxMinutes} />}
          <SecondaryText variant="bodySmall">{describeWorkTotals(task, localizer)}</SecondaryText>
        </View>
      ))}
      {nextCount > 0 && (
        <ActionButton
          mode="text"
          label={localizer.translateMessage('summary.showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  taskWithBar: { gap: SPACE.xs, paddingTop: SPACE.xs },
});
