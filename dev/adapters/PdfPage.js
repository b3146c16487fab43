import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { renderPdfPage } from './serverClient';
import { createSerialQueue } from '../../src/utils/serialQueue';

const RENDERED_LONG_EDGE_PX = 1600;

// One request at a time, so that pages which were only scrolled past are never rendered.
const enqueueRender = createSerialQueue();

/** Reserves the space of one page, and renders the page when it scrolls into view. */
export function PdfPage({ pdfBytes, pageIndex, pageSize, label, onError }) {
  const containerRef = useRef(null);
  const [imageUri, setImageUri] = useState(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isVisible = false;
    const observer = new IntersectionObserver((entries) => {
      isVisible = entries.at(-1).isIntersecting;
      enqueueRender(renderVisiblePage).catch((error) => handleError(error));
    });

    function stopObserving() {
      isVisible = false;
      observer.disconnect();
    }

    async function renderVisiblePage() {
      if (isVisible) {
        stopObserving();
        const { jpegBase64 } = await renderPdfPage(pdfBytes, {
          pageIndex,
          longEdge: RENDERED_LONG_EDGE_PX,
        });
        setImageUri(`data:image/jpeg;base64,${jpegBase64}`);
      }
    }

    observer.observe(containerRef.current);
    return stopObserving;
  }, [pdfBytes, pageIndex]);

  return (
    <View
      ref={containerRef}
      style={[styles.page, { aspectRatio: pageSize.width / pageSize.height }]}
    >
      {imageUri && (
        <Image source={{ uri: imageUri }} accessibilityLabel={label} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'white', boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
  image: { flex: 1 },
});
