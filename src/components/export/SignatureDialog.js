import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { SignatureDrawing } from './SignatureDrawing';
import { PAPER_COLORS } from '../../constants/paperColors';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import {
  canSaveSignature,
  extendStroke,
  isSignatureFull,
  SIGNATURE_CANVAS,
  startStroke,
} from '../../domain/signature';
import { ModalDialog } from '../common/ModalDialog';
import { SecondaryText } from '../common/SecondaryText';

/** Captures a signature. `signerRole` is `employee` or `supervisor`. Open while mounted. */
export function SignatureDialog({ signerRole, onConfirm, onClose }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const [strokes, setStrokes] = useState([]);
  const [scale, setScale] = useState(1);

  const createHandler =
    (addPoint) =>
    ({ x, y }) =>
      setStrokes((currentStrokes) => addPoint(currentStrokes, [x / scale, y / scale]));
  // Without a minimum distance, the gesture takes the touch before the dialog can scroll.
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(createHandler(startStroke))
    .onUpdate(createHandler(extendStroke));

  function handleConfirm() {
    onClose();
    onConfirm(strokes);
  }

  return (
    <ModalDialog
      title={translateMessage(`signature.${signerRole}.title`)}
      // A hand that touches the backdrop must not discard the strokes.
      onDismiss={() => strokes.length === 0 && onClose()}
      actions={[
        { label: translateMessage('common.cancel'), onPress: onClose },
        {
          label: translateMessage('signature.clear'),
          disabled: strokes.length === 0,
          onPress: () => setStrokes([]),
        },
        {
          label: translateMessage('common.done'),
          disabled: !canSaveSignature(strokes),
          onPress: handleConfirm,
        },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={translateMessage('signature.area')}
          onLayout={({ nativeEvent }) =>
            setScale(nativeEvent.layout.width / SIGNATURE_CANVAS.width)
          }
          style={[styles.canvas, { borderColor: colors.outline }]}
        >
          <View style={styles.baseline} />
          <SignatureDrawing strokes={strokes} scale={scale} />
        </View>
      </GestureDetector>
      <SecondaryText accessibilityLiveRegion="polite" style={styles.hint}>
        {translateMessage(
          isSignatureFull(strokes) ? 'signature.full' : `signature.${signerRole}.hint`,
        )}
      </SecondaryText>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: SIGNATURE_CANVAS.width / SIGNATURE_CANVAS.height,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: PAPER_COLORS.paper,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: '24%',
    height: 1,
    backgroundColor: PAPER_COLORS.tint,
  },
  hint: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
