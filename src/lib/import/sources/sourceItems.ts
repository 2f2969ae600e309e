import {
  type Coordinates,
  createPlace,
  type LocalDate,
  MAX_VIDEO_DURATION_MS,
  type MediaType,
} from '@fernday/domain';
import { pick } from 'es-toolkit/object/pick';

import type { Candidate, MediaLocation, NoteText, SkippedEntry, SkipReason } from './sourceTypes';

export interface DatedCandidate {
  localDate: LocalDate;
  candidate: Candidate;
}

/** What a reader makes of one photo or video, or of an entry without any. */
export type SourceItem = DatedCandidate | SkippedEntry;

/** A video whose manifest has no duration. */
export interface UnmeasuredClip extends DatedCandidate {
  /** The source's own still of the video. */
  stillLocation: MediaLocation | null;
}

/** What the candidates of one entry share. */
export interface EntryDetails extends Pick<
  Candidate,
  | 'source'
  | 'capturedAt'
  | 'timeZone'
  | 'mood'
  | 'originalName'
  | 'weather'
  | 'placeName'
  | 'isHidden'
> {
  localDate: LocalDate;
  text: NoteText | undefined;
  /** As the source has them: neither validated nor rounded. */
  coordinates: Coordinates | null;
}

/** Sources write 0, 0 or a value out of range for an unknown position. */
function toPlaceCoordinates(coordinates: Coordinates): Coordinates | null {
  const isInRange = Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180;
  if (!isInRange || (coordinates.lat === 0 && coordinates.lon === 0)) {
    return null;
  }
  const { lat, lon } = createPlace(coordinates);
  return { lat, lon };
}

export function getClipMediaType(durationMs: number): MediaType {
  return durationMs > MAX_VIDEO_DURATION_MS ? 'photo' : 'video';
}

export function createCandidate(
  details: EntryDetails,
  location: MediaLocation,
  fileType: MediaType,
  mediaType = fileType,
): DatedCandidate {
  const { localDate, text, coordinates, ...sharedFields } = details;
  const candidate = {
    ...sharedFields,
    location,
    fileType,
    mediaType,
    note: text?.note ?? null,
    isNoteShortened: text?.isNoteShortened ?? false,
    hasOmittedText: false,
    coordinates: coordinates && toPlaceCoordinates(coordinates),
  };
  return { localDate, candidate };
}

export function skipEntry(
  { localDate, capturedAt, text }: EntryDetails,
  path: string,
  reason: SkipReason,
): SkippedEntry {
  return { path, localDate, reason, text: text && { ...text, capturedAt, hasOmittedText: false } };
}

/** A photo or video that a manifest lists. */
interface MediaReference {
  /** The path to report when the file is unusable. */
  path: string;
  /** Undefined when the archive lacks the file. */
  location: MediaLocation | undefined;
  fileType: MediaType;
  /** A video without a duration, or with 0, has to be measured. */
  durationMs?: number | null;
  stillLocation?: MediaLocation;
}

export function createArchiveItem(
  details: EntryDetails,
  { path, location, fileType, durationMs, stillLocation }: MediaReference,
): SourceItem | UnmeasuredClip {
  if (!location?.byteCount) {
    return skipEntry(details, path, location ? 'unreadable' : 'media-missing');
  }
  if (fileType === 'photo') {
    return createCandidate(details, location, 'photo');
  }
  return durationMs
    ? createCandidate(details, location, 'video', getClipMediaType(durationMs))
    : { ...createCandidate(details, location, 'video'), stillLocation: stillLocation ?? null };
}

/** Returns the path of `candidate` in its archive, or its name in the library. */
export function getCandidatePath({ location, originalName }: Candidate): string {
  return location.entryPath ?? originalName ?? location.fileName;
}

export function skipCandidate(
  { localDate, candidate }: DatedCandidate,
  reason: SkipReason,
): SkippedEntry {
  const text = candidate.note
    ? pick(candidate, ['note', 'isNoteShortened', 'capturedAt', 'hasOmittedText'])
    : undefined;
  return { path: getCandidatePath(candidate), localDate, reason, text };
}
