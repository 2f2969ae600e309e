import { handleSchema, MAX_HANDLE_LENGTH } from '@fernday/domain';
import { deburr } from 'es-toolkit/string/deburr';

/** Replaces a name that has no Latin letter. It is suggested only with a suffix. */
const FALLBACK_PREFIX = 'friend';

/**
 * Returns the valid handles for `displayName` in order of preference: its Latin letters and digits,
 * then those with each of `suffixes`. A blank name has none.
 */
export function listHandleSuggestions(displayName: string, suffixes: readonly number[]): string[] {
  if (displayName.trim() === '') {
    return [];
  }
  const latinName = deburr(displayName.normalize('NFKC'))
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
  if (!/[a-z]/.test(latinName)) {
    return suffixes.map(suffix => `${FALLBACK_PREFIX}${suffix}`);
  }
  return ['', ...suffixes.map(String)]
    .map(suffix => latinName.slice(0, MAX_HANDLE_LENGTH - suffix.length) + suffix)
    .filter(handle => handleSchema.safeParse(handle).success);
}
