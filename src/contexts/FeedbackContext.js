import { createContext, useContext, useMemo, useReducer } from 'react';

// Two contexts, so that a message re-renders FeedbackHost and no screen.
const FeedbackStateContext = createContext(null);
const FeedbackActionsContext = createContext(null);

const INITIAL_STATE = { dialogs: [], snackbar: null, snackbarCount: 0, snackbarOffset: 0 };

function reduceFeedback(state, action) {
  switch (action.type) {
    case 'openDialog':
      return { ...state, dialogs: [...state.dialogs, action.dialog] };
    case 'closeDialog':
      return { ...state, dialogs: state.dialogs.filter((dialog) => dialog !== action.dialog) };
    case 'setSnackbar':
      return { ...state, snackbar: action.snackbar, snackbarCount: state.snackbarCount + 1 };
    case 'setSnackbarOffset':
      return { ...state, snackbarOffset: action.snackbarOffset };
    default:
      throw new RangeError(`unknown action.type ${action.type}`);
  }
}

function createActions(dispatch) {
  /**
   * Shows a dialog with one button per `{ label, value, isDestructive }` of `choices`. Resolves
   * with the chosen `value`, or with null if the dialog is dismissed.
   */
  function requestChoice({ title, message, choices }) {
    return new Promise((resolve) => {
      const dialog = { title, message, choices, closeDialog };
      function closeDialog(value = null) {
        dispatch({ type: 'closeDialog', dialog });
        resolve(value);
      }
      dispatch({ type: 'openDialog', dialog });
    });
  }

  return {
    requestChoice,
    /** `action` is an optional `{ label, onPress }`. */
    showMessage: (message, action) =>
      dispatch({ type: 'setSnackbar', snackbar: { message, action } }),
    hideMessage: () => dispatch({ type: 'setSnackbar', snackbar: null }),
    setSnackbarOffset: (snackbarOffset) => dispatch({ type: 'setSnackbarOffset', snackbarOffset }),
  };
}

export function FeedbackProvider({ children }) {
  const [state, dispatch] = useReducer(reduceFeedback, INITIAL_STATE);
  const actions = useMemo(() => createActions(dispatch), []);
  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={state}>{children}</FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

export function useFeedbackState() {
  return useContext(FeedbackStateContext);
}

export function useFeedbackActions() {
  return useContext(FeedbackActionsContext);
}
