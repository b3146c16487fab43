import { useLocalizer } from '../../contexts/LocalizerContext';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { Notice } from '../common/Notice';

/** Says what is missing from `result`, or may be wrong in it. */
export function ScanNotices({ result: { text, failedPages }, fileKind }) {
  const { translateMessage } = useLocalizer();
  const hasText = text !== '';
  const isStorageFull = failedPages.some(({ error }) =>
    hasErrorCode(error, ErrorCode.STORAGE_FULL),
  );
  const failureKey = hasText ? 'scan.otherPagesKept' : 'errors.RECOGNITION_FAILED';

  return (
    <>
      {failedPages.length > 0 && (
        <Notice
          tone="warning"
          title={translateMessage('scan.failedPages', {
            count: failedPages.length,
            pageNumbers: failedPages.map(({ pageNumber }) => pageNumber).join(', '),
          })}
          message={translateMessage(isStorageFull ? 'errors.STORAGE_FULL' : failureKey)}
        />
      )}
      {!hasText && failedPages.length === 0 && (
        <Notice
          tone="warning"
          title={translateMessage('scan.noTextTitle')}
          message={translateMessage(`scan.noTextHints.${fileKind}`)}
        />
      )}
    </>
  );
}
