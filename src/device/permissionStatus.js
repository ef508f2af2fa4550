/**
 * `denied` can still be prompted for; `blocked` can be changed only in the system settings.
 *
 * @returns {'granted' | 'denied' | 'blocked'}
 */
export function convertToPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
