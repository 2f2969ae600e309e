/** Reads an unsigned integer. Bytes beyond the end of `bytes` are skipped, so it never throws. */
export function readInteger(
  bytes: Uint8Array,
  offset: number,
  length: number,
  isLittleEndian = false,
): number {
  const digits = Array.from(bytes.subarray(offset, offset + length));
  return (isLittleEndian ? digits.reverse() : digits).reduce(
    (value, digit) => value * 256 + digit,
    0,
  );
}

/** Reads one character for each byte. */
export function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
