import { mergeAttachments } from './attachmentMerge';
import { BLOCK_CONTENT_FIELDS, listSearchableTexts } from '../../../domain/blockFields';
import { indexItems, pickFields } from '../../../utils/collections';
import { listSearchWords } from '../../../utils/searchText';

/** Blocks of one day with the same key were typed on both phones. */
const getBlockKey = (block) =>
  JSON.stringify([
    block.startTime,
    block.endTime,
    listSearchableTexts({ ...block, outputUnit: null }).map(listSearchWords),
  ]);

const hasSameContent = (block, otherBlock) =>
  BLOCK_CONTENT_FIELDS.every((name) => block[name] === otherBlock[name]);

/** Returns the block as it will be stored. */
async function mergeBlockPair(context, localBlock, incomingBlock) {
  const { plan, resolveDifference } = context;
  // A backup from before the block was categorized has nothing that the phone lacks.
  const backupBlock = incomingBlock.categoryId
    ? incomingBlock
    : { ...incomingBlock, ...pickFields(localBlock, ['categoryId', 'categoryName']) };
  const isReplaced =
    !hasSameContent(localBlock, backupBlock) &&
    resolveDifference('blocks', localBlock, backupBlock);
  const mergedBlock = {
    ...localBlock,
    ...(isReplaced && pickFields(backupBlock, [...BLOCK_CONTENT_FIELDS, 'updatedAt'])),
    attachments: await mergeAttachments(context, localBlock, backupBlock.attachments),
  };
  if (isReplaced) {
    plan.updates.blocks.push(mergedBlock);
    plan.changedDates.add(localBlock.date);
  }
  return mergedBlock;
}

/**
 * Merges each block of `backupReport` that the phone has, by id or as a duplicate in `localReport`.
 * Returns the other blocks.
 */
export async function mergeKnownBlocks(context, { localReport, backupReport, localBlocksById }) {
  const mergedBlocksById = indexItems(localReport?.blocks ?? []);
  const unknownBlocks = [];
  for (const backupBlock of backupReport.blocks) {
    const localBlock = localBlocksById.get(backupBlock.id);
    const mergedBlock = localBlock && (await mergeBlockPair(context, localBlock, backupBlock));
    if (!localBlock) {
      unknownBlocks.push(backupBlock);
    } else if (mergedBlocksById.has(localBlock.id)) {
      mergedBlocksById.set(localBlock.id, mergedBlock);
    } else {
      context.omitRecord('blocks', backupBlock, 'blockElsewhere');
    }
  }

  const newBlocks = [];
  const blocksByKey = indexItems(
    unknownBlocks.length > 0 ? [...mergedBlocksById.values()] : [],
    getBlockKey,
  );
  // A block that the backup has as well is not another version of its sibling.
  const isDistinctSibling = (localBlock, backupBlock) =>
    backupReport.blocks.some(({ id }) => id === localBlock.id) &&
    !hasSameContent(localBlock, backupBlock);
  for (const backupBlock of unknownBlocks) {
    const key = blocksByKey.size > 0 && getBlockKey(backupBlock);
    if (blocksByKey.has(key) && !isDistinctSibling(blocksByKey.get(key), backupBlock)) {
      blocksByKey.set(key, await mergeBlockPair(context, blocksByKey.get(key), backupBlock));
    } else {
      newBlocks.push(backupBlock);
    }
  }
  return newBlocks;
}
