import { useLocalizer } from '../../contexts/LocalizerContext';
import { ErrorCode, hasErrorCode } from '../../domain/errors';
import { Notice } from '../common/Notice';

/** Says what is missing from `result`, or may be wrong in it. */
export function ScanNotices({ result: { text, failedPages, isLowResolution }, sourceKind }) {
  const { translateMessage } = useLocalizer();
  const hasText = text !== '';
  const isStorageFull = failedPages.some(({ error }) =>
    hasErrorCode(error, ErrorCode.STORAGE_FULL),
  );
  const failureKey = hasText ? 'scan.otherPagesKept' : 'errors.RECOGNITION_FAILED';
  const hintKey = isLowResolution ? 'scan.lowResolutionMessage' : `scan.noTextHints.${sourceKind}`;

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
          message={translateMessage(hintKey)}
        />
      )}
      {hasText && isLowResolution && (
        <Notice
          title={translateMessage('scan.lowResolutionTitle')}
          message={translateMessage(hintKey)}
        />
      )}
    </>
  );
}
