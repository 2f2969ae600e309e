import type { FirestoreFields } from '../../runTypes';
import { parameters, result } from '../globals';
import { type FirestoreDocument, selectDocumentIds, type StructuredQuery } from './queries';

const NAME_PREFIX = `projects/${parameters.appConfig.firebase.projectId}/databases/(default)/documents/`;

export interface Write {
  update?: FirestoreDocument;
  updateMask?: object;
  /** The app uses only server timestamps. */
  updateTransforms?: { fieldPath: string }[];
}

let lastVersionMs = 0;

/** Returns a later time on each call, because the SDK ignores a snapshot that is not newer. */
export function createVersion(): string {
  lastVersionMs = Math.max(lastVersionMs + 1, Date.now());
  return new Date(lastVersionMs).toISOString();
}

function getCollection(collectionId: string): Record<string, FirestoreFields> {
  return (parameters.server.collections[collectionId] ??= {});
}

export function setDocument(
  collectionId: string,
  documentId: string,
  fields: FirestoreFields | null,
): void {
  if (fields) {
    getCollection(collectionId)[documentId] = fields;
  } else {
    delete getCollection(collectionId)[documentId];
  }
}

export function getDocumentName(path: string): string {
  return NAME_PREFIX + path;
}

function parseName(name: string): { collectionId: string; documentId: string } {
  const [collectionId = '', documentId = ''] = name.slice(NAME_PREFIX.length).split('/');
  return { collectionId, documentId };
}

const initialVersion = new Date(parameters.server.startTimeMs).toISOString();
const versionsByName = new Map<string, string>();

/** Omits the documents that do not exist. */
export function getDocuments(names: string[]): FirestoreDocument[] {
  return names
    .map(name => {
      const { collectionId, documentId } = parseName(name);
      const fields = getCollection(collectionId)[documentId];
      const updateTime = versionsByName.get(name) ?? initialVersion;
      return fields && { name, fields, createTime: initialVersion, updateTime };
    })
    .filter(document => document !== undefined);
}

export function runQuery(query: StructuredQuery): FirestoreDocument[] {
  const [{ collectionId }] = query.from;
  const documentIds = selectDocumentIds(getCollection(collectionId), query);
  return getDocuments(documentIds.map(id => getDocumentName(`${collectionId}/${id}`)));
}

export function isInCollection({ name }: FirestoreDocument, collectionId: string): boolean {
  return parseName(name).collectionId === collectionId;
}

/** Applies a set or an update, without rules or preconditions, and returns the changed documents. */
export function applyWrite(write: Write, version: string): FirestoreDocument[] {
  if (!write.update) {
    return [];
  }
  const { name } = write.update;
  const { collectionId, documentId } = parseName(name);
  const collection = getCollection(collectionId);
  const fields = { ...(write.updateMask && collection[documentId]), ...write.update.fields };
  write.updateTransforms?.forEach(({ fieldPath }) => {
    fields[fieldPath] = { timestampValue: version };
  });
  collection[documentId] = fields;
  versionsByName.set(name, version);
  result.writtenDocumentPaths.push(`${collectionId}/${documentId}`);
  return getDocuments([name]);
}
