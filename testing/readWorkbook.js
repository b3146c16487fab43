import { inflateRawSync } from 'node:zlib';

import { sumValues } from '../src/utils/collections';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const XML_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const BUILT_IN_FORMATS = { 1: '0', 49: '@' };

function readZipTexts(bytes) {
  const buffer = Buffer.from(bytes);
  const textsByPath = {};
  for (let offset = 0; buffer.readUInt32LE(offset) === LOCAL_HEADER_SIGNATURE;) {
    const nameEnd = offset + 30 + buffer.readUInt16LE(offset + 26);
    const dataStart = nameEnd + buffer.readUInt16LE(offset + 28);
    const dataEnd = dataStart + buffer.readUInt32LE(offset + 18);
    textsByPath[buffer.toString('utf8', offset + 30, nameEnd)] = String(
      inflateRawSync(buffer.subarray(dataStart, dataEnd)),
    );
    offset = dataEnd;
  }
  return textsByPath;
}

const decodeXml = (text) => text?.replace(/&(\w+);/g, (_, name) => XML_ENTITIES[name]);
const findValue = (xml, pattern) => decodeXml(pattern.exec(xml)?.[1]);

/**
 * Returns each sheet of an `.xlsx` file as `{ xml, rows }`. A row has a `{ value, formula, format }`
 * for each column letter, and `rows[0]` is row 1.
 */
export function readWorkbook(bytes) {
  const files = readZipTexts(bytes);
  const strings = files['xl/sharedStrings.xml']
    .match(/<si>.*?<\/si>/gs)
    .map((xml) => findValue(xml, /<t[^>]*>(.*)<\/t>/s));
  const styles = files['xl/styles.xml'];
  const formats = /<cellXfs.*<\/cellXfs>/s
    .exec(styles)[0]
    .match(/<xf\b[^>]*>/g)
    .map((xml) => {
      const id = findValue(xml, /numFmtId="(\d+)"/);
      return (
        findValue(styles, new RegExp(`numFmtId="${id}" formatCode="(.*?)"`)) ?? BUILT_IN_FORMATS[id]
      );
    });

  function readCell(xml) {
    const number = findValue(xml, /<v>(.*)<\/v>/);
    const cell = {
      value: xml.includes(' t="s"') ? strings[number] : number && Number(number),
      formula: findValue(xml, /<f>(.*)<\/f>/),
      format: formats[findValue(xml, / s="(\d+)"/)],
    };
    return [findValue(xml, /r="([A-Z]+)/), cell];
  }

  return [1, 2].map((sheetNumber) => {
    const xml = files[`xl/worksheets/sheet${sheetNumber}.xml`];
    const rows = xml
      .split('<row ')
      .slice(1)
      .map((row) =>
        Object.fromEntries((row.match(/<c [^>]*?(?:\/>|>.*?<\/c>)/gs) ?? []).map(readCell)),
      );
    return { xml, rows };
  });
}

/** Evaluates the formulas that an export uses from the cells of `sheets`, ignoring cached results. */
export function evaluateCell(sheets, sheetIndex, { value, formula } = {}) {
  if (!formula) {
    return value;
  }
  const ranges = [...formula.matchAll(/(!?)\$?([A-Z])\$?(\d+)(?::\$?[A-Z]\$?(\d+))?/g)].map(
    ([, sheetMark, letter, firstRow, lastRow = firstRow]) => {
      const index = sheetMark ? 0 : sheetIndex;
      return sheets[index].rows
        .slice(firstRow - 1, Number(lastRow))
        .filter((row) => !row[letter]?.formula?.startsWith('SUBTOTAL'))
        .map((row) => evaluateCell(sheets, index, row[letter]));
    },
  );
  const sumNumbers = (values) => sumValues(values, (item) => (typeof item === 'number' ? item : 0));
  const listMatches = () => ranges[2].filter((_, index) => ranges[0][index] === ranges[1][0]);
  const functions = {
    SUBTOTAL: () => sumNumbers(ranges[0]),
    SUMIF: () => sumNumbers(listMatches()),
    COUNTIFS: () => listMatches().filter((item) => item > 0).length,
    subtraction: () => ranges[0][0] - ranges[1][0],
  };
  return functions[/^(\w+)\(/.exec(formula)?.[1] ?? 'subtraction']();
}
