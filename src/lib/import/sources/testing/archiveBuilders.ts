import { strToU8, zipSync } from 'fflate';

/** The content of an archive's files, by path. */
export type ArchiveFiles = Record<string, string | Uint8Array>;

/** A day that was captured at 10:00 UTC in Berlin. */
export interface SampleDay {
  localDate: string;
  note?: string;
  /** Makes the day a video. */
  durationMs?: number;
  /** The media file. The default is text that the fake media processor reads. */
  content?: string | Uint8Array;
  /** Replaces fields of the day's entry in the manifest. */
  fields?: object;
}

const TIME_ZONE = 'Europe/Berlin';

function formatCaptureTime({ localDate }: SampleDay) {
  return `${localDate}T10:00:00.000Z`;
}

function buildMediaFiles(days: SampleDay[], getPath: (day: SampleDay, index: number) => string) {
  return Object.fromEntries(
    days.map((day, index) => {
      const kind = day.durationMs ? `${day.durationMs}ms video` : 'photo';
      return [getPath(day, index), day.content ?? `${kind} of ${day.localDate}`];
    }),
  );
}

/** The media of the day at `index` has the identifier `ID<index>` and the hash `hash<index>`. */
export function buildDayOneFiles(days: SampleDay[]): ArchiveFiles {
  const entries = days.map((day, index) => {
    const attachment = { identifier: `ID${index}`, md5: `hash${index}`, orderInEntry: 0 };
    const media = day.durationMs
      ? { videos: [{ ...attachment, type: 'mov', duration: day.durationMs / 1_000 }] }
      : { photos: [{ ...attachment, type: 'jpeg' }] };
    const creationDate = formatCaptureTime(day);
    return { creationDate, timeZone: TIME_ZONE, text: day.note, ...media, ...day.fields };
  });
  return {
    'Journal.json': JSON.stringify({ metadata: { version: '1.0' }, entries }),
    ...buildMediaFiles(days, (day, index) =>
      day.durationMs ? `videos/hash${index}.mov` : `photos/hash${index}.jpeg`,
    ),
  };
}

/** Has posts without selfies, and no memories. */
export function buildBeRealFiles(days: SampleDay[]): ArchiveFiles {
  const getName = (day: SampleDay, index: number) =>
    `back${index}.${day.durationMs ? 'mp4' : 'webp'}`;
  const posts = days.map((day, index) => ({
    takenAt: formatCaptureTime(day),
    caption: day.note,
    primary: {
      path: `/Photos/user1/post/${getName(day, index)}`,
      mediaType: day.durationMs ? 'video' : 'image',
    },
    ...day.fields,
  }));
  return {
    'posts.json': JSON.stringify(posts),
    'memories.json': '[]',
    'user.json': JSON.stringify({ timezone: TIME_ZONE }),
    ...buildMediaFiles(days, (day, index) => `Photos/post/${getName(day, index)}`),
  };
}

export function buildFerndayFiles(days: SampleDay[]): ArchiveFiles {
  const getPath = (day: SampleDay) => `media/${day.localDate}.${day.durationMs ? 'mp4' : 'jpg'}`;
  const moments = days.map(day => ({
    localDate: day.localDate,
    timeZone: TIME_ZONE,
    mediaType: day.durationMs ? 'video' : 'photo',
    durationMs: day.durationMs ?? null,
    file: getPath(day),
    mood: null,
    note: day.note ?? null,
    place: null,
    capturedAt: formatCaptureTime(day),
    ...day.fields,
  }));
  return {
    'moments.json': JSON.stringify(moments),
    'account.json': JSON.stringify({ formatVersion: 1 }),
    ...buildMediaFiles(days, getPath),
  };
}

/** Encodes a real ZIP file. */
export function buildZip(files: ArchiveFiles): Buffer {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}
