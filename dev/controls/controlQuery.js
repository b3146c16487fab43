import { isControlOption } from './controlOptions';

// In the wide layout, the address bar shows the parent's URL.
const addressWindow = window.frameElement ? window.parent : window;

export function readControlQuery() {
  const entries = [...new URLSearchParams(addressWindow.location.search)];
  return Object.fromEntries(entries.filter(([name, value]) => isControlOption(name, value)));
}

/** Also stores the controls in the URL, so that they survive a reload. */
export function updateControl(devState, controlName, controlValue) {
  const controls = { ...devState.getState().controls, [controlName]: controlValue };
  devState.updateState({ controls });
  const url = new URL(addressWindow.location.href);
  url.search = new URLSearchParams(Object.entries(controls).filter(([, value]) => value !== null));
  addressWindow.history.replaceState(null, '', url.href);
}
