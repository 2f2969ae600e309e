import { handleSchema, MAX_HANDLE_LENGTH } from '@fernday/domain';
import { transliterate } from 'transliteration';

/**
 * Returns the valid handles for `displayName` in order of preference: the name in Latin letters,
 * then the name with each of `suffixes`. A name without a letter or digit has none.
 */
export function listHandleSuggestions(displayName: string, suffixes: readonly number[]): string[] {
  const latinName = transliterate(displayName.normalize('NFKC'))
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
  if (latinName === '') {
    return [];
  }
  return ['', ...suffixes.map(String)]
    .map(suffix => latinName.slice(0, MAX_HANDLE_LENGTH - suffix.length) + suffix)
    .filter(handle => handleSchema.safeParse(handle).success);
}
