import { pickFields } from '../../utils/collections';
import { listSearchWords } from '../../utils/searchText';
import { isDeepEqual } from '../../utils/structuralSharing';
import { EMPTY_BLOCK_CONTENT } from '../blockFields';
import { convertBlockToInput, EMPTY_BLOCK_INPUT, parseBlockInput } from '../blockInput';
import { applyTaskSuggestion } from '../taskSuggestion';
import { END_OF_DAY } from '../time';

// A proposal is an unsaved block. Its `input` has the required fields, and those optional ones that
// the user has typed; `suggestedInput` supplies the others. `sortTime` is fixed, so that a proposal
// keeps its position while its times are typed.

const REQUIRED_FIELDS = ['startTime', 'endTime', 'description'];
// A keystroke replaces one of up to 60 proposals.
const parseResults = new WeakMap();

/** `block` has any of the content fields of a block. */
export function createProposal({ id, date, block, decimalSeparator }) {
  const suggestedInput = convertBlockToInput(
    { ...EMPTY_BLOCK_CONTENT, ...block },
    decimalSeparator,
  );
  return {
    id,
    date,
    sortTime: block.startTime ?? END_OF_DAY,
    input: pickFields(suggestedInput, REQUIRED_FIELDS),
    suggestedInput,
    isEdited: false,
  };
}

/** The suggested output and category stop applying when the description names another task. */
function getProposalInput({ input, suggestedInput }) {
  // `Teach 7B` is the same task as `Teach 7A`.
  const listWords = ({ description }) =>
    listSearchWords(description).map((word) => (/\d/.test(word) ? '0' : word));
  const words = new Set(listWords(input));
  const suggestedWords = listWords(suggestedInput);
  const isSameTask =
    suggestedWords.filter((word) => words.has(word)).length > suggestedWords.length / 2;
  return { ...(isSameTask ? suggestedInput : EMPTY_BLOCK_INPUT), ...input };
}

/** Returns the complete `input` of `proposal`, with its `content` and `validationErrors`. */
export function parseProposal(proposal) {
  if (!parseResults.has(proposal)) {
    const input = getProposalInput(proposal);
    parseResults.set(proposal, { input, ...parseBlockInput(input) });
  }
  return parseResults.get(proposal);
}

/** Merges `getChanges(input)` into the input of `proposal`. */
export function editProposal(proposal, getChanges) {
  const input = { ...proposal.input, ...getChanges(getProposalInput(proposal)) };
  return isDeepEqual(proposal.input, input) ? proposal : { ...proposal, input, isEdited: true };
}

export function applySuggestionToProposal(proposal, suggestedBlock, decimalSeparator) {
  const input = applyTaskSuggestion(getProposalInput(proposal), suggestedBlock, decimalSeparator);
  return {
    ...editProposal(proposal, () => pickFields(input, REQUIRED_FIELDS)),
    suggestedInput: convertBlockToInput(suggestedBlock, decimalSeparator),
  };
}
