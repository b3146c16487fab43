import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once, after the first render. */
export function useMountEffect(callback) {
  const handleMount = useEffectEvent(callback);
  useEffect(() => {
    handleMount();
  }, []);
}
