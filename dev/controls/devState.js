import { useSyncExternalStore } from 'react';

/** Creates the store that the browser adapters, the app's host and the control panel share. */
export function createDevState(controls) {
  const listeners = new Set();
  let state = {
    controls,
    phase: 'starting',
    errorMessage: null,
    onRewardedAdClose: null,
    reminderSchedule: [],
    adRequests: [],
    deviceRequests: [],
    printRequests: [],
    speechRequests: [],
  };

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    updateState,
    addListener,
    hasControl: (name, value) => state.controls[name] === value,
    recordRequest: (logName, request) => updateState({ [logName]: [...state[logName], request] }),
  };
}

export function useDevState({ addListener, getState }, key) {
  return useSyncExternalStore(addListener, () => getState()[key]);
}
