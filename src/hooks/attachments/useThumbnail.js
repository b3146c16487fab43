import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { logWarning } from '../../utils/logging';

/** Returns the display `uri` of a photo's thumbnail, or the `error`. Unmounting cancels its decoding. */
export function useThumbnail({ id, localPath }) {
  const { attachmentService } = useServices();
  const [state, setState] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    attachmentService.getThumbnailDisplayUri({ id, localPath }, controller.signal).then(
      (uri) => setState({ uri }),
      (error) => {
        if (!controller.signal.aborted) {
          logWarning(`Loading the thumbnail of ${localPath} failed`, error);
          setState({ error });
        }
      },
    );
    return () => controller.abort();
  }, [attachmentService, id, localPath]);

  return state;
}
