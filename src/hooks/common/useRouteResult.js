import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onResult(value)` once for each value that another screen sends in `paramName`. */
export function useRouteResult(paramName, onResult) {
  const navigation = useNavigation();
  const value = useRoute().params?.[paramName];
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (value !== undefined) {
      navigation.setParams({ [paramName]: undefined });
      handleResult(value);
    }
  }, [navigation, paramName, value]);
}

/** Sends `params` to the screen below the focused one. Returns false if it has lost the focus. */
export function sendRouteResult(navigation, params) {
  const isFocused = navigation.isFocused();
  if (isFocused) {
    const { key } = navigation.getState().routes.at(-2);
    navigation.dispatch({ ...CommonActions.setParams(params), source: key });
  }
  return isFocused;
}

/** Sends `params` and goes back. */
export function returnRouteResult(navigation, params) {
  if (sendRouteResult(navigation, params)) {
    navigation.goBack();
  }
}
