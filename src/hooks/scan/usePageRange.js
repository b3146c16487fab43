import { useState } from 'react';

import { getDefaultLastPage, parsePageRange } from '../../domain/pageRange';

const INITIAL_STATE = { firstPage: '1', lastPage: null, isSubmitted: false };

/** The page range fields of a PDF. Last page follows First page until it is edited. */
export function usePageRange(pageCount) {
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
  const input = {
    firstPage: state.firstPage,
    lastPage: state.lastPage ?? String(getDefaultLastPage(state.firstPage, pageCount)),
  };
  const { pageNumbers, validationErrors } = parsePageRange(input, pageCount);

  return {
    input,
    validationErrors: state.isSubmitted ? validationErrors : undefined,
    setField: (fieldName, text) => updateState({ [fieldName]: text }),
    resetRange: () => setState(INITIAL_STATE),
    /** Returns the page numbers, or shows the validation errors and returns undefined. */
    submitRange() {
      updateState({ isSubmitted: !pageNumbers });
      return pageNumbers;
    },
  };
}
