import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FormatField } from './FormatField';
import { PAPER_COLORS } from '../../constants/paperColors';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useProfile } from '../../contexts/ProfileContext';
import { SIGNER_SIDES } from '../../domain/options';
import { SIGNATURE_CANVAS } from '../../domain/signature';
import { ActionButton } from '../common/ActionButton';
import { IconAction } from '../common/IconAction';
import { layoutStyles } from '../common/layoutStyles';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';
import { SectionCard } from '../common/SectionCard';
import { SwitchRow } from '../common/SwitchRow';
import { SignatureDialog } from '../export/SignatureDialog';
import { SignatureDrawing } from '../export/SignatureDrawing';

const THUMBNAIL_SCALE = 0.08;

/** `editor` is the result of `useReportFormatEditor`. */
export function SignersCard({ editor }) {
  const { translateMessage, createOptions } = useLocalizer();
  const { profile } = useProfile();
  const placeholders = {
    supervisorCaption: translateMessage('document.supervisorCaption'),
    employeeCaption: translateMessage('document.employeeCaption'),
    supervisorIdLabel: profile.idLabel || translateMessage('document.fields.employeeId'),
  };
  return (
    <SectionCard title={translateMessage('reportFormat.signatures')} isPadded={false}>
      <SwitchRow
        icon="file-sign"
        title={translateMessage('reportFormat.signatureLines')}
        {...editor.bindField('hasSignatureLines')}
      />
      {editor.reportFormat.hasSignatureLines && (
        <>
          <OptionRow
            icon="swap-horizontal"
            title={translateMessage('reportFormat.employeeSide')}
            options={createOptions(SIGNER_SIDES, 'reportFormat.sides')}
            {...editor.bindField('employeeSide')}
          />
          <View style={styles.fields}>
            {Object.entries(placeholders).map(([fieldName, placeholder]) => (
              <FormatField
                key={fieldName}
                editor={editor}
                fieldName={fieldName}
                placeholder={placeholder}
              />
            ))}
          </View>
          <EmployeeSignatureRows editor={editor} />
        </>
      )}
    </SectionCard>
  );
}

function EmployeeSignatureRows({ editor }) {
  const { colors } = useTheme();
  const { translateMessage } = useLocalizer();
  const [isDrawing, setIsDrawing] = useState(false);
  const { employeeSignature } = editor.reportFormat;
  const openDialog = () => setIsDrawing(true);
  const setSignature = (strokes) =>
    editor.updateFormat({ employeeSignature: strokes, appliesSignature: strokes !== null });

  return (
    <>
      {employeeSignature ? (
        <>
          <View style={[styles.fields, layoutStyles.wrappingRow]}>
            <View style={[styles.thumbnail, { borderColor: colors.outlineVariant }]}>
              <SignatureDrawing strokes={employeeSignature} scale={THUMBNAIL_SCALE} />
            </View>
            <ActionButton
              mode="outlined"
              label={translateMessage('reportFormat.redrawSignature')}
              onPress={openDialog}
            />
            <IconAction
              icon="delete-outline"
              label={translateMessage('reportFormat.removeSignature')}
              onPress={() => setSignature(null)}
            />
          </View>
          <SwitchRow
            icon="draw"
            title={translateMessage('reportFormat.applySignature')}
            {...editor.bindField('appliesSignature')}
          />
        </>
      ) : (
        <ListRow
          icon="draw"
          title={translateMessage('reportFormat.drawSignature')}
          onPress={openDialog}
        />
      )}
      {isDrawing && (
        <SignatureDialog
          signerRole="employee"
          onConfirm={setSignature}
          onClose={() => setIsDrawing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  thumbnail: {
    width: SIGNATURE_CANVAS.width * THUMBNAIL_SCALE,
    height: SIGNATURE_CANVAS.height * THUMBNAIL_SCALE,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: PAPER_COLORS.paper,
    overflow: 'hidden',
  },
});
