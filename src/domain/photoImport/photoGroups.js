import { groupItems, splitIntoChunks } from '../../utils/collections';
import { compareText } from '../../utils/text';
import { MAX_ATTACHMENTS_PER_BLOCK } from '../limits';
import { convertTimeToMinutes } from '../time';
import {
  clipTimeRange,
  findFreeRange,
  hasTime,
  proposeTimeRange,
  roundTimeDown,
} from '../timeRanges';

// A longer interval between two photos starts another block.
const MAX_INTERVAL_MINUTES = 45;

/** Splits the sorted `photos` at long intervals, at `occupiedRanges` and at the attachment limit. */
function clusterPhotos(photos, occupiedRanges) {
  const getFreeRangeKey = (photo) => findFreeRange(occupiedRanges, photo.captureTime).startTime;
  const getMinutes = (photo) => convertTimeToMinutes(photo.captureTime);
  // A cluster cannot be split within a quarter hour, because the two blocks would overlap.
  const quarterHours = groupItems(
    photos,
    (photo) => getFreeRangeKey(photo) + roundTimeDown(photo.captureTime),
  );
  const clusters = [];
  for (const nextPhotos of quarterHours.values()) {
    const cluster = clusters.at(-1);
    if (
      cluster &&
      cluster.length + nextPhotos.length <= MAX_ATTACHMENTS_PER_BLOCK &&
      getFreeRangeKey(cluster[0]) === getFreeRangeKey(nextPhotos[0]) &&
      getMinutes(nextPhotos[0]) - getMinutes(cluster.at(-1)) <= MAX_INTERVAL_MINUTES
    ) {
      cluster.push(...nextPhotos);
    } else {
      clusters.push(nextPhotos);
    }
  }
  return clusters;
}

/**
 * Groups one day's `photos`, which are sorted by `captureTime` and lie outside `occupiedRanges`.
 * Returns `{ block, photos }` in order of time, where `block` has the proposed fields. No two
 * blocks overlap. Photos without a time come last, in blocks without times.
 */
export function groupPhotos(photos, occupiedRanges, findUsualBlock) {
  const groups = [];
  const listRanges = () => [...occupiedRanges, ...groups.map(({ block }) => block)];
  const isUngrouped = (photo) => !groups.some((group) => group.photos.includes(photo));
  const timedPhotos = photos.filter(({ captureTime }) => captureTime);
  const addGroup = (block) =>
    groups.push({
      block,
      photos: timedPhotos.filter((photo) => hasTime(block, photo.captureTime)),
    });

  for (const photo of timedPhotos) {
    const usualBlock = isUngrouped(photo) && findUsualBlock(photo.captureTime);
    if (usualBlock) {
      addGroup({ ...usualBlock, ...clipTimeRange(usualBlock, listRanges(), photo.captureTime) });
    }
  }
  // In reverse, so that the minimum duration of a block gives way to the next block.
  for (const cluster of clusterPhotos(timedPhotos.filter(isUngrouped), listRanges()).reverse()) {
    const times = cluster.map(({ captureTime }) => captureTime);
    addGroup(proposeTimeRange(times, listRanges()));
  }
  return [
    ...groups.sort((first, second) => compareText(first.block.startTime, second.block.startTime)),
    ...splitIntoChunks(photos.filter(isUngrouped), MAX_ATTACHMENTS_PER_BLOCK).map((chunk) => ({
      block: {},
      photos: chunk,
    })),
  ];
}
