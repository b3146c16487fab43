import { StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../constants/paperColors';

const { paper, text, faintText, accent, accentTint, tint } = PAPER_COLORS;

// `columns` are relative widths. A template without a `ruleColor` has no grid.
const SKETCHES = {
  classic: {
    title: { alignSelf: 'center', width: '60%', backgroundColor: text },
    ruleColor: text,
    headingColor: tint,
    columns: [1, 3, 4, 2],
    rowCount: 4,
  },
  table: {
    title: { width: '80%', height: 4, backgroundColor: accent },
    ruleColor: accent,
    headingColor: accentTint,
    columns: [1, 3, 3, 2, 1.5, 1.5],
    rowCount: 5,
  },
  compact: {
    title: { width: '45%', height: 2, backgroundColor: text },
    headingColor: tint,
    columns: [1, 2, 3],
    rowCount: 10,
  },
};

/** A sketch of a page in `templateId`: title, profile, table and signatures. */
export function TemplateThumbnail({ templateId }) {
  const { title, ruleColor, headingColor, columns, rowCount } = SKETCHES[templateId];
  const ruleStyle = ruleColor && {
    borderColor: ruleColor,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
  };
  const renderPair = (lineStyle) => (
    <View style={styles.pair}>
      <View style={[styles.line, lineStyle]} />
      <View style={[styles.line, lineStyle]} />
    </View>
  );
  const renderRow = (_, rowIndex) => (
    <View key={rowIndex} style={[styles.row, rowIndex === 0 && { backgroundColor: headingColor }]}>
      {columns.map((flex, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, ruleStyle, { flex }]}>
          {rowIndex > 0 && <View style={styles.line} />}
        </View>
      ))}
    </View>
  );

  return (
    <View style={styles.page}>
      <View style={[styles.title, title]} />
      {renderPair(styles.profileLine)}
      <View style={[styles.table, ruleColor && [styles.ruledTable, { borderColor: ruleColor }]]}>
        {Array.from({ length: rowCount + 1 }, renderRow)}
      </View>
      {renderPair(styles.signatureLine)}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 66,
    height: 92,
    padding: 6,
    gap: 4,
    borderWidth: 1,
    borderColor: faintText,
    backgroundColor: paper,
  },
  title: { height: 3 },
  pair: { flexDirection: 'row', justifyContent: 'space-around' },
  line: { height: 1, backgroundColor: faintText },
  profileLine: { width: '44%', height: 2 },
  signatureLine: { width: '28%', marginTop: 6, backgroundColor: text },
  table: { flex: 1 },
  ruledTable: {
    borderRightWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  row: { flex: 1, flexDirection: 'row' },
  cell: { justifyContent: 'center', paddingHorizontal: 1 },
});
