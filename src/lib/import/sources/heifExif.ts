import { readInteger, readLatin1 } from '@fernday/domain';

/** A box of ISO 14496-12 starts with its length and its type. */
const BOX_HEADER_LENGTH = 8;
export const MAX_BOX_HEADER_LENGTH = 16;
/** The payload of every box that is read here starts with a version and flags. */
const VERSION_AND_FLAGS_LENGTH = 4;

/** A length of 1 means that a 64-bit length follows the type. The end of `bytes` gives a length of 0. */
export function readBoxHeader(bytes: Uint8Array, offset: number): { type: string; length: number } {
  const length = readInteger(bytes, offset, 4);
  return {
    type: readLatin1(bytes, offset + 4, 4),
    length: length === 1 ? readInteger(bytes, offset + BOX_HEADER_LENGTH, 8) : length,
  };
}

/** Lists the payloads of the consecutive boxes in `bytes` that have `type`. */
function listBoxes(bytes: Uint8Array, type: string): Uint8Array[] {
  const payloads: Uint8Array[] = [];
  let offset = 0;
  let box = readBoxHeader(bytes, offset);
  while (box.length >= BOX_HEADER_LENGTH) {
    if (box.type === type) {
      payloads.push(bytes.subarray(offset + BOX_HEADER_LENGTH, offset + box.length));
    }
    offset += box.length;
    box = readBoxHeader(bytes, offset);
  }
  return payloads;
}

/** Each entry of the `iinf` box has an item's id, a protection index and the item's type. */
function findExifItemId(itemInfo: Uint8Array): number | null {
  const countLength = itemInfo[0] === 0 ? 2 : 4;
  const entries = listBoxes(itemInfo.subarray(VERSION_AND_FLAGS_LENGTH + countLength), 'infe');
  for (const entry of entries) {
    const idLength = entry[0] === 2 ? 2 : 4;
    if (readLatin1(entry, VERSION_AND_FLAGS_LENGTH + idLength + 2, 4) === 'Exif') {
      return readInteger(entry, VERSION_AND_FLAGS_LENGTH, idLength);
    }
  }
  return null;
}

/** Reads the `iloc` box, which declares the lengths of its own fields. */
function findItemOffset(itemLocations: Uint8Array, itemId: number): number | null {
  let position = VERSION_AND_FLAGS_LENGTH;

  function readField(length: number): number {
    position += length;
    return readInteger(itemLocations, position - length, length);
  }

  function readNibbles(): [high: number, low: number] {
    const byte = readField(1);
    return [Math.floor(byte / 16), byte % 16];
  }

  const version = itemLocations[0];
  const idLength = version === 2 ? 4 : 2;
  const [offsetLength, sizeLength] = readNibbles();
  const [baseOffsetLength, indexLength] = readNibbles();
  // Skips the item count.
  position += idLength;
  while (position < itemLocations.length) {
    const id = readField(idLength);
    // Skips the construction method, which version 0 lacks, and the data reference.
    position += version === 0 ? 2 : 4;
    const baseOffset = readField(baseOffsetLength);
    const extentCount = readField(2);
    if (id === itemId) {
      position += indexLength;
      return baseOffset + readField(offsetLength);
    }
    position += extentCount * (indexLength + offsetLength + sizeLength);
  }
  return null;
}

/** Returns the file offset of the EXIF item that the `metaBox` of a HEIC or AVIF image lists. */
export function findExifItemOffset(metaBox: Uint8Array): number | null {
  const children = metaBox.subarray(BOX_HEADER_LENGTH + VERSION_AND_FLAGS_LENGTH);
  const [itemInfo] = listBoxes(children, 'iinf');
  const [itemLocations] = listBoxes(children, 'iloc');
  const itemId = itemInfo ? findExifItemId(itemInfo) : null;
  return itemLocations && itemId !== null ? findItemOffset(itemLocations, itemId) : null;
}
