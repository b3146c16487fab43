import { createActivitySheet } from './activitySheet';
import { createRecapSheet } from './recapSheet';
import { fitRowHeights, FONT_SIZE } from './rowHeights';
import { sumValues } from '../../../utils/collections';

// SpreadsheetML's codes. Folio, 8.5 × 13 in, is its nearest size to F4.
const PAPER_SIZE_CODES = { a4: 9, f4: 14, letter: 1 };
const MARGIN_INCHES = { left: 0.5, right: 0.5, top: 0.6, bottom: 0.7 };
// In points. A sheet up to this height prints on one page, at a scale of at least 65%.
const MAX_ONE_PAGE_HEIGHTS = { portrait: 1100, landscape: 750 };
const FIT_TO_PAGE_XML = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';

/** A library feature that prints each sheet one page wide, and repeats the frozen heading row. */
function createPrintSetupFeature(paperSize, { insertElementMarkupAccordingToOrderOfSiblings }) {
  const sheetPath = 'xl/worksheets/sheet{id}.xml';
  function transformElementAttributes(tagName, attributes, _, { fitsOnePage }) {
    if (tagName === 'pageSetup') {
      return {
        ...attributes,
        paperSize: PAPER_SIZE_CODES[paperSize],
        fitToHeight: fitsOnePage ? 1 : 0,
      };
    }
    return tagName === 'pageMargins' ? { ...attributes, ...MARGIN_INCHES } : attributes;
  }
  return {
    files: {
      transform: {
        [sheetPath]: {
          transform: (xml) =>
            insertElementMarkupAccordingToOrderOfSiblings(
              xml,
              sheetPath,
              'worksheet',
              FIT_TO_PAGE_XML,
            ),
          transformElementAttributes,
        },
        'xl/workbook.xml': {
          transformElementContent: (tagName, content, _, [{ sheet, stickyRowsCount: row }]) =>
            tagName === 'definedNames'
              ? `<definedName name="_xlnm.Print_Titles" localSheetId="0">'${sheet}'!$${row}:$${row}</definedName>`
              : content,
        },
      },
    },
  };
}

function finishSheet({ data: rows, columnWidths, ...sheet }) {
  const data = fitRowHeights(rows, columnWidths);
  return {
    ...sheet,
    data,
    columns: columnWidths.map((width) => ({ width })),
    fitsOnePage:
      sumValues(data, ([{ height }]) => height) <= MAX_ONE_PAGE_HEIGHTS[sheet.orientation],
    showGridLines: false,
    printedPageFooter: { center: '&P / &N' },
  };
}

export async function renderWorkbook(reportDocument, { localizer, paperSize }, { reportProgress }) {
  await reportProgress('preparing');
  // The library is loaded on first use, which keeps its evaluation out of startup.
  const { default: writeExcelFile } = require('write-excel-file/universal-single-thread');
  const features = [
    require('write-excel-file/features').printedPageHeaderFooter,
    createPrintSetupFeature(paperSize, require('write-excel-file/utility')),
  ];
  const { sheet: activitySheet, ranges } = createActivitySheet(reportDocument, localizer);
  await reportProgress('preparing', 1);
  const sheets = [activitySheet, createRecapSheet(reportDocument, localizer, ranges)].map(
    finishSheet,
  );
  await reportProgress('writing');
  const options = { fontFamily: 'Arial', fontSize: FONT_SIZE, features };
  return { bytes: new Uint8Array(await writeExcelFile(sheets, options).toArrayBuffer()) };
}
