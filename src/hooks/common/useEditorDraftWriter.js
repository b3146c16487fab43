import { useEffect, useMemo } from 'react';

import { useAppStateListener } from './useAppStateListener';
import { useServices } from '../../contexts/ServicesContext';

/** Returns the writer of an editor draft, which stops when the key changes or the editor closes. */
export function useEditorDraftWriter({ kind, date, recordId }) {
  const { editorDraftService } = useServices();
  const writer = useMemo(
    () => editorDraftService.createWriter({ kind, date, recordId }),
    [editorDraftService, kind, date, recordId],
  );

  // Space is freed in another app, where the retry timer does not run.
  useAppStateListener('active', writer.flushContent);
  useAppStateListener('background', writer.flushContent);
  useEffect(
    () => () => {
      writer.flushContent().then(writer.stopWriting);
    },
    [writer],
  );

  return writer;
}
