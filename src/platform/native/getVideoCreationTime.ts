const COMPACT_TIME_REGEX = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/;
const COMPACT_OFFSET_REGEX = /([+-]\d\d)(\d\d)$/;

/**
 * Returns the ISO 8601 time in a result of `getVideoMetaData`, whose type omits both fields. Android has
 * `creationTime`, as `20240131T091500.000Z`, and iOS has `creationDate`, as `2024-01-31T10:15:00+0100`.
 */
export function getVideoCreationTime(metadata: Record<string, unknown>): string | null {
  const isoTime = String(metadata.creationDate ?? metadata.creationTime)
    .replace(COMPACT_TIME_REGEX, '$1-$2-$3T$4:$5:$6')
    .replace(COMPACT_OFFSET_REGEX, '$1:$2');
  // A file without a time has only a year, or the zero of its container, which is in 1904.
  return isoTime.includes('T') && Date.parse(isoTime) > 0 ? isoTime : null;
}
