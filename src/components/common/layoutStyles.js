import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';

const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  centeredText: { textAlign: 'center' },
  centeredColumn,
  content: {
    ...centeredColumn,
    flexGrow: 1,
    padding: SPACE.md,
    paddingTop: SPACE.sm,
    gap: SPACE.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  // A chip's touch target already has vertical padding.
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  spaceBetween: { justifyContent: 'space-between' },
});
