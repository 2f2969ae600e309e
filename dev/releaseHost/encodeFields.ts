import { mapValues } from 'es-toolkit';

import type { FirestoreFields, FirestoreValue } from './runTypes';

/** A number in a field whose name ends in "At" is a timestamp. */
function encodeValue(value: unknown, fieldName = ''): FirestoreValue {
  if (Array.isArray(value)) {
    return { arrayValue: { values: value.map(item => encodeValue(item)) } };
  }
  switch (typeof value) {
    case 'string':
      return { stringValue: value };
    case 'boolean':
      return { booleanValue: value };
    case 'number':
      return fieldName.endsWith('At')
        ? { timestampValue: new Date(value).toISOString() }
        : { doubleValue: value };
    default:
      return value ? { mapValue: { fields: encodeFields(value) } } : { nullValue: null };
  }
}

export function encodeFields(document: object): FirestoreFields {
  return mapValues(document as Record<string, unknown>, (value, name) => encodeValue(value, name));
}
