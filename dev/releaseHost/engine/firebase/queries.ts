import type { FirestoreFields, FirestoreValue } from '../../runTypes';

export interface FirestoreDocument {
  name: string;
  fields: FirestoreFields;
}

interface Filter {
  compositeFilter?: { filters: Filter[] };
  fieldFilter?: { field: { fieldPath: string }; op: string; value: FirestoreValue };
}

export interface StructuredQuery {
  from: [{ collectionId: string }];
  where?: Filter;
  orderBy: [{ field: { fieldPath: string }; direction: 'ASCENDING' | 'DESCENDING' }];
  startAt?: { values: [FirestoreValue, { referenceValue: string }?] };
  limit?: number;
}

type Scalar = string | number;
type Comparison = (values: Scalar[], operands: Scalar[]) => boolean;

/** A cursor without `id` is equal to every document with its `sortKey`. */
interface Position {
  sortKey: Scalar;
  id?: string;
}

function toScalar(value: FirestoreValue = {}): Scalar {
  return value.timestampValue === undefined
    ? (value.stringValue ?? Number(value.doubleValue ?? value.integerValue ?? value.booleanValue))
    : Date.parse(value.timestampValue);
}

function toScalars(value: FirestoreValue | undefined): Scalar[] {
  return value?.arrayValue ? (value.arrayValue.values ?? []).map(toScalar) : [toScalar(value)];
}

const hasCommonValue: Comparison = (values, operands) =>
  values.some(value => operands.includes(value));

const COMPARISONS: Record<string, Comparison> = {
  ARRAY_CONTAINS: hasCommonValue,
  ARRAY_CONTAINS_ANY: hasCommonValue,
  EQUAL: hasCommonValue,
  IN: hasCommonValue,
  GREATER_THAN: ([value = NaN], [operand = NaN]) => value > operand,
  GREATER_THAN_OR_EQUAL: ([value = NaN], [operand = NaN]) => value >= operand,
  LESS_THAN: ([value = NaN], [operand = NaN]) => value < operand,
  LESS_THAN_OR_EQUAL: ([value = NaN], [operand = NaN]) => value <= operand,
};

export function createPredicate(filter: Filter = {}): (fields: FirestoreFields) => boolean {
  if (!filter.fieldFilter) {
    const predicates = filter.compositeFilter?.filters.map(createPredicate) ?? [];
    return fields => predicates.every(isMatch => isMatch(fields));
  }
  const { field, op: operator, value } = filter.fieldFilter;
  const compareValues = COMPARISONS[operator];
  if (!compareValues) {
    throw new Error(`The Firestore stand-in does not implement the operator ${operator}`);
  }
  const operands = toScalars(value);
  return fields => compareValues(toScalars(fields[field.fieldPath]), operands);
}

function compareScalars(first: Scalar, second: Scalar): number {
  return Number(first > second) - Number(first < second);
}

/** Orders by the first field of `orderBy` and then by id, and treats a cursor as `startAfter`. */
export function selectDocumentIds(
  collection: Record<string, FirestoreFields>,
  { where, orderBy: [{ field, direction }], startAt, limit }: StructuredQuery,
): string[] {
  const isMatch = createPredicate(where);
  const sign = direction === 'DESCENDING' ? -1 : 1;
  const comparePositions = (
    first: Required<Position>,
    { sortKey, id = first.id }: Position,
  ): number => sign * (compareScalars(first.sortKey, sortKey) || compareScalars(first.id, id));
  const cursor = startAt && {
    sortKey: toScalar(startAt.values[0]),
    id: startAt.values[1]?.referenceValue.split('/').at(-1),
  };
  const matches = Object.entries(collection)
    .filter(([, fields]) => isMatch(fields))
    .map(([id, fields]) => ({ id, sortKey: toScalar(fields[field.fieldPath]) }))
    .filter(position => !cursor || comparePositions(position, cursor) > 0);
  // A restore requests the sample data's own order, and a sort for each page is slow in Valgrind.
  const isSorted = matches.every(
    (position, index) => comparePositions(matches[index - 1] ?? position, position) <= 0,
  );
  const sortedMatches = isSorted ? matches : matches.sort(comparePositions);
  return sortedMatches.slice(0, limit).map(({ id }) => id);
}
