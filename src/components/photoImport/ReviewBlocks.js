import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DayHeading } from './DayHeading';
import { ProposalCard } from './ProposalCard';
import { StoredBlockCard } from './StoredBlockCard';
import { SPACE } from '../../constants/tokens';
import { isChangedBlock } from '../../domain/photoImport/review';
import { useCategories } from '../../hooks/categories/useCategories';
import { isDeepEqual } from '../../utils/structuralSharing';

// The first screenful is shown before the other cards are rendered.
const INITIAL_CARD_COUNT = 3;

/**
 * The blocks of `days` that Save adds or changes. `scrollViewRef` is scrolled to the invalid block of
 * each `saveAttempt`.
 */
export function ReviewBlocks({ days, actions, saveAttempt, scrollViewRef, onSelectPhoto }) {
  const { data: categories = [] } = useCategories();
  const cardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);

  const rows = days.flatMap(({ report, blocks }) =>
    blocks.filter(isChangedBlock).map((block, index) => (
      <ReviewRow
        key={block.id}
        heading={
          index === 0 && {
            date: report.date,
            isFinal: report.status === 'final',
            isEmpty: report.blocks.length === 0,
          }
        }
        block={block}
        otherBlocks={blocks.filter((other) => other !== block).map(({ content }) => content)}
        categoryName={categories.find(({ id }) => id === block.content.categoryId)?.name}
        actions={actions}
        hasAttemptedSave={saveAttempt.count > 0}
        scrollRequestId={block.id === saveAttempt.invalidBlockId && saveAttempt.count}
        scrollViewRef={scrollViewRef}
        onSelectPhoto={onSelectPhoto}
      />
    )),
  );
  return <View style={styles.rows}>{rows.slice(0, cardCount)}</View>;
}

// A keystroke rebuilds the props of every row, so they are compared by content.
const ReviewRow = memo(function ReviewRow({
  heading,
  scrollRequestId,
  scrollViewRef,
  ...cardProps
}) {
  const viewRef = useRef(null);
  const BlockCard = cardProps.block.isStored ? StoredBlockCard : ProposalCard;

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    if (scrollRequestId) {
      Keyboard.dismiss();
      viewRef.current.measureLayout(scrollView.getInnerViewRef(), (_, y) =>
        scrollView.scrollTo({ y }),
      );
    }
  }, [scrollRequestId, scrollViewRef]);

  return (
    <View ref={viewRef} testID="review-block">
      {heading && <DayHeading {...heading} />}
      <BlockCard {...cardProps} />
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm, marginTop: -SPACE.sm },
});
