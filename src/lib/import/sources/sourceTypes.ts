import type {
  Coordinates,
  ImportSource,
  LocalDate,
  MediaType,
  Mood,
  Weather,
} from '@fernday/domain';

/** Where a photo or video is, relative to the directory of the picked files. */
export interface MediaLocation {
  /** The picked file: an archive, or the media itself. */
  fileName: string;
  /** The entry in that archive, or null when the file is the media. */
  entryPath: string | null;
  /** The uncompressed size. */
  byteCount: number;
}

/** A photo or video that can become the moment of its day, with the details that it would have. */
export interface Candidate {
  source: ImportSource;
  location: MediaLocation;
  /** The library's name for a picked photo or video. */
  originalName?: string;
  /** The type of the file at `location`. */
  fileType: MediaType;
  /** The type of the moment. A video over 10 s becomes a photo. */
  mediaType: MediaType;
  /** True when `location` is the source's own still of a video over 10 s. */
  replacesLongClip?: boolean;
  /** Epoch milliseconds. */
  capturedAt: number;
  timeZone: string;
  /** Plain text within the limit of a note. */
  note: string | null;
  isNoteShortened: boolean;
  /** True when another entry of the day has text that `note` does not include. */
  hasOmittedText: boolean;
  mood: Mood | null;
  /** Rounded as a place is. */
  coordinates: Coordinates | null;
  /** Only a Fernday export has the next three fields. */
  weather?: Weather;
  placeName?: string;
  isHidden?: boolean;
}

export type NoteText = Pick<Candidate, 'note' | 'isNoteShortened'>;
export type EntryText = NoteText & Pick<Candidate, 'capturedAt' | 'hasOmittedText'>;

export interface SourceDay {
  localDate: LocalDate;
  /** Never empty. The first is the default. */
  candidates: Candidate[];
}

export type SkipReason =
  | 'no-media'
  | 'media-missing'
  | 'unreadable'
  | 'undated'
  | 'too-early'
  | 'not-before-joining'
  | 'has-moment';

/** An entry, a file or a day that is left out. */
export interface SkippedEntry {
  /** The path in the archive, or the name of the picked file. */
  path: string;
  localDate: LocalDate | null;
  reason: SkipReason;
  /** The entry's text, which becomes the note of a candidate of `localDate` that has none. */
  text?: EntryText;
}

export interface SourceContents {
  /** One for each date, oldest first. */
  days: SourceDay[];
  skippedEntries: SkippedEntry[];
}
