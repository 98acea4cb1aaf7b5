import {EMPTY_PROFILE, type Profile} from '../domain/profile';

/**
 * Returns the profile after a restore. `sharesFlights` means that both profiles have one history, in which the newer
 * one may have cleared a field on purpose. Otherwise the older profile fills each field that the newer one leaves unset.
 */
export function mergeProfiles(storedProfile: Profile, backupProfile: Profile, sharesFlights: boolean): Profile {
  const isBackupNewer = backupProfile.updatedAt > storedProfile.updatedAt;
  const [newerProfile, olderProfile] = isBackupNewer ? [backupProfile, storedProfile] : [storedProfile, backupProfile];
  if (sharesFlights && newerProfile.name !== '') {
    return newerProfile;
  }
  const hasJudgeIds = storedProfile.judgeId !== null && backupProfile.judgeId !== null;
  if (hasJudgeIds && storedProfile.judgeId !== backupProfile.judgeId) {
    // The backup may be another judge's, whose details must not print on this judge's sheets.
    return storedProfile;
  }
  const isFieldSet = ([key, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(EMPTY_PROFILE[key as keyof Profile]);
  return {...olderProfile, ...Object.fromEntries(Object.entries(newerProfile).filter(isFieldSet))};
}
