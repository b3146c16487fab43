import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { fileSystem } from './fileSystem';
import { PdfPage } from './PdfPage';
import { getPdfPageSizes } from './serverClient';
import { AppError, ErrorCode } from '../../src/domain/errors';

function createUnreadableError(uri, cause) {
  return new AppError(ErrorCode.PDF_UNREADABLE, `cannot display ${uri}`, { cause });
}

async function loadPdf(uri) {
  const bytes = await fileSystem.readBytes(uri);
  return { uri, bytes, pageSizes: await getPdfPageSizes(bytes) };
}

export function PdfViewer({ uri, onLoad, onError, style }) {
  const [pdf, setPdf] = useState(null);
  const handleError = (error) => onError?.(createUnreadableError(uri, error));
  const handleLoadError = useEffectEvent(handleError);
  const handleLoad = useEffectEvent((loadedPdf) => {
    setPdf(loadedPdf);
    onLoad?.(loadedPdf.pageSizes.length);
  });

  useEffect(() => {
    let isCurrent = true;
    loadPdf(uri).then(
      (loadedPdf) => isCurrent && handleLoad(loadedPdf),
      (error) => isCurrent && handleLoadError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const pageSizes = pdf?.uri === uri ? pdf.pageSizes : [];

  return (
    <ScrollView
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      style={style}
      contentContainerStyle={styles.pages}
    >
      {pageSizes.map((pageSize, pageIndex) => (
        <PdfPage
          key={pageIndex}
          pdfBytes={pdf.bytes}
          pageIndex={pageIndex}
          pageSize={pageSize}
          label={`Page ${pageIndex + 1} of ${pageSizes.length}`}
          onError={handleError}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { gap: 8, padding: 8 },
});
