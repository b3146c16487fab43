import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Returns the display URI of the region `crop` of a photo, or null until it exists. */
export function usePhotoTile(localPath, crop, onError) {
  const { photoTileService } = useServices();
  const [uri, setUri] = useState(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    photoTileService
      .openTile({ localPath }, crop, controller.signal)
      .then(setUri, (error) => controller.signal.aborted || handleError(error));
    return () => controller.abort();
  }, [photoTileService, localPath, crop]);

  return uri;
}
