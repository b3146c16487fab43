import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionChip } from '../common/ActionChip';
import { layoutStyles } from '../common/layoutStyles';
import { ScrollContent } from '../common/ScrollContent';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

const FIELDS_BY_SECTION = {
  employeeSection: ['fullName', 'employeeId', 'position', 'unit'],
  supervisorSection: ['supervisorName', 'supervisorEmployeeId'],
  signatureSection: ['rank', 'supervisorPosition', 'city', 'idLabel'],
};
const COMMON_ID_LABELS = ['NIP', 'NIK'];
const ID_FIELDS = ['employeeId', 'supervisorEmployeeId'];

/** `form` is the result of `useProfileForm`. `sections` are keys of FIELDS_BY_SECTION. */
export function ProfileForm({ form, sections, children, trailingContent }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const inputsRef = useRef({});
  const fieldNames = sections.flatMap((section) => FIELDS_BY_SECTION[section]);

  const focusFirstError = useEffectEvent(() =>
    inputsRef.current[fieldNames.find((name) => form.validationErrors[name])]?.focus(),
  );
  useEffect(() => {
    focusFirstError();
  }, [form.failedSaveCount]);

  function renderField(fieldName) {
    const nextFieldName = fieldNames[fieldNames.indexOf(fieldName) + 1];
    return (
      <TextField
        key={fieldName}
        ref={(input) => {
          inputsRef.current[fieldName] = input;
        }}
        label={translateMessage(`profile.${fieldName}`)}
        value={form.input[fieldName]}
        errorMessage={getValidationMessage(form.validationErrors[fieldName])}
        autoCapitalize={ID_FIELDS.includes(fieldName) ? 'none' : 'words'}
        autoCorrect={false}
        enterKeyHint={nextFieldName ? 'next' : 'done'}
        submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => inputsRef.current[nextFieldName]?.focus()}
        onChangeText={(text) => form.setField(fieldName, text)}
      />
    );
  }

  return (
    <ScrollContent>
      {children}
      {sections.map((section) => (
        <SectionCard key={section} title={translateMessage(`profile.${section}`)}>
          {FIELDS_BY_SECTION[section].map(renderField)}
          {FIELDS_BY_SECTION[section].includes('idLabel') && (
            <View style={layoutStyles.chipRow}>
              {COMMON_ID_LABELS.map((label) => (
                <ActionChip
                  key={label}
                  label={label}
                  isSelected={form.input.idLabel === label}
                  onPress={() => form.setField('idLabel', label)}
                />
              ))}
            </View>
          )}
        </SectionCard>
      ))}
      {trailingContent}
    </ScrollContent>
  );
}
