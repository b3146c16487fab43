import { useEffect, useRef } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ScrollContent } from '../common/ScrollContent';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

const FIELDS_BY_SECTION = {
  employeeSection: ['fullName', 'employeeId', 'position', 'unit'],
  supervisorSection: ['supervisorName', 'supervisorEmployeeId'],
  signatureSection: ['supervisorPosition', 'city'],
};
const ID_FIELDS = ['employeeId', 'supervisorEmployeeId'];

/** `form` is the result of `useProfileForm`. `sections` are keys of FIELDS_BY_SECTION. */
export function ProfileForm({ form, sections, children }) {
  const { translateMessage, getValidationMessage } = useLocalizer();
  const scrollViewRef = useRef(null);
  const inputsRef = useRef({});
  const fieldNames = sections.flatMap((section) => FIELDS_BY_SECTION[section]);

  // The required fields are at the top.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0 });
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
    <ScrollContent ref={scrollViewRef}>
      {children}
      {sections.map((section) => (
        <SectionCard key={section} title={translateMessage(`profile.${section}`)}>
          {FIELDS_BY_SECTION[section].map(renderField)}
        </SectionCard>
      ))}
    </ScrollContent>
  );
}
