import { createContext, useContext, useMemo } from 'react';

import { useServices } from './ServicesContext';
import { useStoredValue } from './useStoredValue';

const ProfileContext = createContext(null);

export function ProfileProvider({ initialProfile, children }) {
  const { getProfile, saveProfile } = useServices().profileService;
  const profile = useStoredValue(initialProfile, 'profile', getProfile);
  const value = useMemo(() => ({ profile, saveProfile }), [profile, saveProfile]);
  return <ProfileContext value={value}>{children}</ProfileContext>;
}

/** `profile` is null until the first-run form is saved or a backup is restored. */
export function useProfile() {
  return useContext(ProfileContext);
}
