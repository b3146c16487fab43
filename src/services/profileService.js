import { AppError, ErrorCode } from '../domain/errors';
import { normalizeProfileFields, validateProfile } from '../domain/profile';

export function createProfileService({ profileRepository, createId, getCurrentTime }) {
  /** Creates or updates the profile. The snapshots in existing reports do not change. */
  async function saveProfile(input) {
    const fields = normalizeProfileFields(input);
    const storedProfile = await profileRepository.findProfile();
    const invalidFields = Object.keys(validateProfile(fields, storedProfile));
    if (invalidFields.length > 0) {
      throw new AppError(ErrorCode.PROFILE_INVALID, `input has invalid fields: ${invalidFields}`);
    }
    const profile = {
      id: storedProfile?.id ?? createId(),
      ...fields,
      updatedAt: getCurrentTime().toISOString(),
    };
    await profileRepository.replaceProfile(profile);
    return profile;
  }

  return { getProfile: profileRepository.findProfile, saveProfile };
}
