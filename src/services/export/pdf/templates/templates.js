import { CLASSIC_TEMPLATE } from './classic';
import { COMPACT_TEMPLATE } from './compact';
import { TABLE_TEMPLATE } from './table';

// Lengths are in points.
const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  f4: { width: 609, height: 935 },
  letter: { width: 612, height: 792 },
};

/**
 * A template has `margins`, `tableFontSize` and `photoSize` in points, `omittedColumns`, `styles`,
 * and a standard PDF font as `pageNumberFont`. With `isDense`, a row has as few lines as possible.
 */
export const TEMPLATES = {
  classic: CLASSIC_TEMPLATE,
  table: TABLE_TEMPLATE,
  compact: COMPACT_TEMPLATE,
};

export function getPageSetup({ margins }, paperSize) {
  return { ...PAPER_SIZES[paperSize], margins };
}

export function getContentSize({ width, height, margins }) {
  return {
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
}
