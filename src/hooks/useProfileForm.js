import { useState } from 'react';

import { useTask } from './useTask';
import { useProfile } from '../contexts/ProfileContext';
import {
  findDifferingProfileFields,
  normalizeProfileFields,
  validateProfile,
} from '../domain/profile';

export function useProfileForm() {
  const { profile, saveProfile } = useProfile();
  const { runTask } = useTask();
  const [input, setInput] = useState(() => normalizeProfileFields(profile));
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const validationErrors = validateProfile(input);

  function submitForm(onSaved) {
    if (Object.keys(validationErrors).length > 0) {
      setFailedSaveCount(failedSaveCount + 1);
      return;
    }
    runTask(async () => {
      await saveProfile(input);
      onSaved?.();
    });
  }

  return {
    input,
    failedSaveCount,
    validationErrors: failedSaveCount > 0 ? validationErrors : {},
    hasChanges: findDifferingProfileFields(input, normalizeProfileFields(profile)).length > 0,
    setField: (fieldName, text) => setInput((current) => ({ ...current, [fieldName]: text })),
    submitForm,
  };
}
