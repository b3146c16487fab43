import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onResult(value)` once for each value that another screen returns in `paramName`. */
export function useRouteResult(paramName, onResult) {
  const navigation = useNavigation();
  const value = useRoute().params[paramName];
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (value !== undefined) {
      navigation.setParams({ [paramName]: undefined });
      handleResult(value);
    }
  }, [navigation, paramName, value]);
}

/** Goes back to `routeName` with `params`. A second tap during the transition is ignored. */
export function returnRouteResult(navigation, routeName, params) {
  if (navigation.isFocused()) {
    navigation.popTo(routeName, params, { merge: true });
  }
}
