import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { fileSystem } from './fileSystem';
import { PdfPage } from './PdfPage';
import { getPdfPageSizes } from './serverClient';
import { ServerFailure } from './serverFailures';
import { AppError, ErrorCode } from '../../src/domain/errors';
import { DevButton } from '../components/DevButton';

async function loadPdf(uri) {
  const bytes = await fileSystem.readBytes(uri);
  return { uri, bytes, pageSizes: await getPdfPageSizes(bytes) };
}

function PdfPages({ uri, onLoad, onError, style }) {
  const [pdf, setPdf] = useState(null);
  const handleLoadError = useEffectEvent(onError);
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
          onError={onError}
        />
      ))}
    </ScrollView>
  );
}

/** `onError` means that the file is unreadable, so a ServerFailure offers a reload instead. */
export function PdfViewer({ uri, onLoad, onError, style }) {
  const [failedUri, setFailedUri] = useState(null);

  function handleError(cause) {
    if (cause instanceof ServerFailure) {
      setFailedUri(uri);
    } else {
      onError(new AppError(ErrorCode.PDF_UNREADABLE, `cannot display ${uri}`, { cause }));
    }
  }

  return failedUri === uri ? (
    <View style={[style, styles.failure]}>
      <DevButton label="Reload pages" onPress={() => setFailedUri(null)} />
    </View>
  ) : (
    <PdfPages uri={uri} onLoad={onLoad} onError={handleError} style={style} />
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', justifyContent: 'center' },
  pages: { gap: 8, padding: 8 },
});
