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
 * A template has `margins` in points, `columnWidths` in percent, `styles` and a standard PDF font
 * as `pageNumberFont`. With `isContinuous`, a month is one table that is signed once.
 */
export const TEMPLATES = {
  classic: CLASSIC_TEMPLATE,
  table: TABLE_TEMPLATE,
  compact: COMPACT_TEMPLATE,
};

export function getPageSetup({ margins }, paperSize) {
  return { ...PAPER_SIZES[paperSize], margins };
}
