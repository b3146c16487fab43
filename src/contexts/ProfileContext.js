import { createContext, useContext, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';

const ProfileContext = createContext(null);

export function ProfileProvider({ initialProfile, children }) {
  const { profileService } = useServices();
  const [profile, setProfile] = useState(initialProfile);
  const value = useMemo(
    () => ({
      profile,
      saveProfile: async (input) => setProfile(await profileService.saveProfile(input)),
      reloadProfile: async () => setProfile(await profileService.getProfile()),
    }),
    [profile, profileService],
  );
  return <ProfileContext value={value}>{children}</ProfileContext>;
}

/** `profile` is null until the first-run form is saved or a backup is restored. */
export function useProfile() {
  return useContext(ProfileContext);
}
