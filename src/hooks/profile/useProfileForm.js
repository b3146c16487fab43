import { useState } from 'react';

import { useProfile } from '../../contexts/ProfileContext';
import { selectVisibleErrors } from '../../domain/limits';
import {
  findDifferingProfileFields,
  normalizeProfileFields,
  validateProfile,
} from '../../domain/profile';
import { useOperation } from '../common/useOperation';

export function useProfileForm() {
  const { profile, saveProfile } = useProfile();
  const { runOperation } = useOperation();
  const [input, setInput] = useState(() => normalizeProfileFields(profile));
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const validationErrors = validateProfile(input, profile);

  function submitForm({ beforeSave, onSaved }) {
    if (Object.keys(validationErrors).length > 0) {
      setFailedSaveCount(failedSaveCount + 1);
      return;
    }
    runOperation(async () => {
      await beforeSave?.();
      await saveProfile(input);
      onSaved?.();
    });
  }

  return {
    input,
    failedSaveCount,
    validationErrors: selectVisibleErrors(validationErrors, failedSaveCount > 0),
    hasChanges: findDifferingProfileFields(input, normalizeProfileFields(profile)).length > 0,
    setField: (fieldName, text) => setInput((current) => ({ ...current, [fieldName]: text })),
    submitForm,
  };
}
