import { useCallback, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { convertToAppError, ErrorCode, hasErrorCode } from '../../domain/errors';
import { useQuery } from '../common/useQuery';

/** `query.data` is `{ uri }`, with `size` and `crops` for a photo. */
export function useAttachmentViewer({ kind, localPath }) {
  const { attachmentService, photoTileService } = useServices();
  const [displayError, setDisplayError] = useState(null);
  const query = useQuery(
    useCallback(
      async () => ({
        uri: await attachmentService.getViewerUri({ kind, localPath }),
        ...(kind === 'photo' && (await photoTileService.getPhotoLayout({ localPath }))),
      }),
      [attachmentService, photoTileService, kind, localPath],
    ),
    { isLive: false },
  );
  const unreadableCode = kind === 'photo' ? ErrorCode.IMAGE_UNDECODABLE : ErrorCode.PDF_UNREADABLE;
  const error = displayError ?? query.error;

  function reloadData() {
    setDisplayError(null);
    return query.reloadData();
  }

  return {
    query: { data: query.data, error, reloadData },
    isUnreadable: hasErrorCode(error, unreadableCode),
    handleError: (cause) => setDisplayError(convertToAppError(cause, unreadableCode)),
  };
}
