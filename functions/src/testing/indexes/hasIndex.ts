import { isEqual } from 'es-toolkit';

interface FieldFilter {
  field: { fieldPath: string };
  op: string;
}

interface Filter {
  compositeFilter?: { op: string; filters: Filter[] };
  fieldFilter?: FieldFilter;
  unaryFilter?: FieldFilter;
}

/** The part of the Firestore API's `StructuredQuery` that determines its index. */
export interface StructuredQuery {
  from: { collectionId: string; allDescendants?: boolean }[];
  where?: Filter;
  orderBy?: { field: { fieldPath: string }; direction: string }[];
}

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

/** The content of firestore.indexes.json. */
export interface IndexConfig {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: Omit<IndexField, 'fieldPath'>[];
  }[];
}

const DEFAULT_FIELD_INDEXES = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN', ...ARRAY_OPERATORS];

function listFieldFilters(filter: Filter = {}): FieldFilter[] {
  const { compositeFilter, fieldFilter, unaryFilter } = filter;
  if (compositeFilter?.op === 'OR') {
    throw new Error('hasIndex does not support a compositeFilter with op OR');
  }
  const nestedFilters = compositeFilter?.filters.flatMap(listFieldFilters) ?? [];
  return [fieldFilter, unaryFilter, ...nestedFilters].filter(item => item !== undefined);
}

/** Returns the sort order of `query`. A range filter implies an ascending order by its field. */
function listOrderFields(query: StructuredQuery, rangeFilters: FieldFilter[]): IndexField[] {
  const directionsByPath = new Map(
    query.orderBy?.map(({ field, direction }) => [field.fieldPath, direction]),
  );
  for (const { field } of rangeFilters) {
    directionsByPath.set(field.fieldPath, directionsByPath.get(field.fieldPath) ?? 'ASCENDING');
  }
  directionsByPath.delete('__name__');
  return Array.from(directionsByPath, ([fieldPath, order]) => ({ fieldPath, order }));
}

/** Returns the composite indexes for the collection of `query`, and the single-field indexes of `fieldPaths`. */
function listIndexes(
  config: IndexConfig,
  query: StructuredQuery,
  fieldPaths: string[],
): IndexField[][] {
  const { collectionId, allDescendants } = query.from[0]!;
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const compositeIndexes = config.indexes
    .filter(index => index.collectionGroup === collectionId && index.queryScope === queryScope)
    .map(index => index.fields);
  const singleFieldIndexes = fieldPaths.flatMap(fieldPath => {
    const override = config.fieldOverrides.find(
      item => item.collectionGroup === collectionId && item.fieldPath === fieldPath,
    );
    return (override?.indexes ?? DEFAULT_FIELD_INDEXES).map(mode => [{ fieldPath, ...mode }]);
  });
  return allDescendants ? compositeIndexes : [...compositeIndexes, ...singleFieldIndexes];
}

function isFieldOfFilter(
  { fieldPath, arrayConfig }: IndexField,
  { field, op }: FieldFilter,
): boolean {
  return (
    fieldPath === field.fieldPath && (arrayConfig !== undefined) === ARRAY_OPERATORS.includes(op)
  );
}

/**
 * Returns whether Firestore can serve `query` with the indexes of `config`. An index is usable when it
 * consists of equality fields of the query, followed by its sort order. Firestore merges the usable
 * indexes, so together they must cover every equality filter.
 */
export function hasIndex(config: IndexConfig, query: StructuredQuery): boolean {
  const filters = listFieldFilters(query.where).filter(
    ({ field }) => field.fieldPath !== '__name__',
  );
  const equalityFilters = filters.filter(({ op }) => EQUALITY_OPERATORS.includes(op));
  const orderFields = listOrderFields(
    query,
    filters.filter(filter => !equalityFilters.includes(filter)),
  );
  const fieldPaths = [...equalityFilters.map(({ field }) => field), ...orderFields].map(
    field => field.fieldPath,
  );
  if (fieldPaths.length === 0) {
    return true;
  }

  const getPrefix = (index: IndexField[]) => index.slice(0, index.length - orderFields.length);
  const usablePrefixes = listIndexes(config, query, fieldPaths)
    .filter(index => isEqual(index, [...getPrefix(index), ...orderFields]))
    .map(getPrefix)
    .filter(prefix =>
      prefix.every(field => equalityFilters.some(filter => isFieldOfFilter(field, filter))),
    );
  return (
    usablePrefixes.length > 0 &&
    equalityFilters.every(filter =>
      usablePrefixes.flat().some(field => isFieldOfFilter(field, filter)),
    )
  );
}
