import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { DayHeading } from './DayHeading';
import { ProposalCard } from './ProposalCard';
import { StoredBlockCard } from './StoredBlockCard';
import { isDeepEqual } from '../../utils/structuralSharing';

/**
 * One block below its day's optional `heading`. Each new `scrollRequestId` calls `onScrollRequest` with
 * the row's view. A keystroke rebuilds the props of every row, so they are compared by content.
 */
export const ReviewRow = memo(function ReviewRow({
  heading,
  scrollRequestId,
  onScrollRequest,
  ...cardProps
}) {
  const viewRef = useRef(null);
  const BlockCard = cardProps.block.isStored ? StoredBlockCard : ProposalCard;

  useEffect(() => {
    if (scrollRequestId) {
      onScrollRequest(viewRef.current);
    }
  }, [onScrollRequest, scrollRequestId]);

  return (
    <View ref={viewRef} testID="review-block">
      {heading && <DayHeading {...heading} />}
      <BlockCard {...cardProps} />
    </View>
  );
}, isDeepEqual);
