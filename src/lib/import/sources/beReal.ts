import { getLocalDate, localDateSchema, timeZoneSchema } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isNil } from 'es-toolkit/predicate/isNil';
import { z } from 'zod';

import { type Archive, type ArchiveFile, indexFiles } from './archive';
import { getBaseName, getExtension } from './fileNames';
import {
  createFallbackSchema,
  getField,
  instantSchema,
  isEntryList,
  listRawEntries,
  type Manifest,
  skipInvalidEntry,
} from './manifests';
import { createNormalizedNote } from './noteText';
import { flatMapEntries, getStepContext, type ReadContext } from './readContext';
import {
  createArchiveItem,
  createCandidate,
  type EntryDetails,
  skipEntry,
  type SourceItem,
} from './sourceItems';
import type { MediaLocation, SkippedEntry } from './sourceTypes';

export const BEREAL_PATHS = { memories: 'memories.json', posts: 'posts.json', user: 'user.json' };

const IGNORED_DIRECTORY_REGEX = /(\/profile|\/realmoji|conversations\/[^/]+)\/$/;

const mediaSchema = createFallbackSchema(
  z.object({ path: z.string(), mediaType: createFallbackSchema(z.string()) }),
);
type Media = NonNullable<z.infer<typeof mediaSchema>>;

const sharedShape = {
  /** BeReal's own day, written as UTC midnight. A post after midnight can belong to the day before. */
  date: createFallbackSchema(
    z
      .string()
      .transform(date => date.slice(0, 10))
      .pipe(localDateSchema),
  ),
  caption: createFallbackSchema(z.string()),
  location: createFallbackSchema(z.object({ latitude: z.number(), longitude: z.number() })),
  primaryPlaceholder: mediaSchema,
  secondaryPlaceholder: mediaSchema,
};

const postSchema = z.object({
  ...sharedShape,
  takenAt: instantSchema,
  primary: mediaSchema,
  secondary: mediaSchema,
});
type Post = z.infer<typeof postSchema> & { manifestPath: string };

const memorySchema = z
  .object({
    ...sharedShape,
    takenTime: instantSchema,
    backImage: mediaSchema,
    frontImage: mediaSchema,
  })
  .transform(({ takenTime, backImage, frontImage, ...sharedFields }) => ({
    ...sharedFields,
    takenAt: takenTime,
    primary: backImage,
    secondary: frontImage,
  }));

export function isBeRealManifest({ name, json }: Manifest): boolean {
  return (
    (name === BEREAL_PATHS.posts && isEntryList(json, 'takenAt')) ||
    (name === BEREAL_PATHS.memories && isEntryList(json, 'takenTime'))
  );
}

/** A manifest's path includes the user's id, and the archive's does not, so only names can match. */
function getMediaName({ path }: Media): string {
  return getBaseName(path).toLowerCase();
}

/** Merges each post with the memory that has the same instant or main file. */
async function readPosts(
  context: ReadContext,
  manifests: Manifest[],
): Promise<{ posts: Post[]; skippedEntries: SkippedEntry[] }> {
  // Posts come last and so take precedence, because a memory can list only the still of a video.
  const rawEntries = [BEREAL_PATHS.memories, BEREAL_PATHS.posts]
    .flatMap(name => manifests.filter(manifest => manifest.name === name))
    .flatMap(manifest => listRawEntries(manifest, manifest.json));
  const postsByKey = new Map<number | string, Post>();

  const skippedEntries = await flatMapEntries(context, rawEntries, rawEntry => {
    const { manifest, value } = rawEntry;
    const schema = manifest.name === BEREAL_PATHS.posts ? postSchema : memorySchema;
    const fields = schema.safeParse(value).data;
    if (!fields) {
      return [skipInvalidEntry(rawEntry)];
    }
    const keys = fields.primary ? [fields.takenAt, getMediaName(fields.primary)] : [fields.takenAt];
    const [duplicate] = compact(keys.map(key => postsByKey.get(key)));
    const post = duplicate
      ? Object.assign(duplicate, omitBy(fields, isNil))
      : { ...fields, manifestPath: manifest.path };
    keys.forEach(key => postsByKey.set(key, post));
    return [];
  });
  return { posts: [...new Set(postsByKey.values())], skippedEntries };
}

function convertPost(
  post: Post,
  filesByName: Map<string, ArchiveFile>,
  timeZone: string,
): SourceItem[] {
  const details: EntryDetails = {
    source: 'bereal',
    localDate: post.date ?? getLocalDate(new Date(post.takenAt), timeZone),
    capturedAt: post.takenAt,
    timeZone,
    text: createNormalizedNote(post.caption ?? ''),
    mood: null,
    coordinates: post.location && { lat: post.location.latitude, lon: post.location.longitude },
  };

  function findLocation(media: Media | null): MediaLocation | undefined {
    return media ? filesByName.get(getMediaName(media))?.location : undefined;
  }

  function convertMedia(media: Media, placeholder: Media | null): SourceItem[] {
    const { path, mediaType } = media;
    const fileType = mediaType === 'video' || getExtension(path) === '.mp4' ? 'video' : 'photo';
    const stillLocation = findLocation(placeholder);
    const item = createArchiveItem(details, {
      path,
      location: findLocation(media),
      fileType,
      stillLocation,
    });
    return 'reason' in item && stillLocation
      ? [item, createCandidate(details, stillLocation, 'photo')]
      : [item];
  }

  const mainItems = post.primary
    ? convertMedia(post.primary, post.primaryPlaceholder)
    : [skipEntry(details, post.manifestPath, 'no-media')];
  const selfieItems = post.secondary ? convertMedia(post.secondary, post.secondaryPlaceholder) : [];
  return [...mainItems, ...selfieItems];
}

export async function readBeRealItems(
  context: ReadContext,
  { files }: Archive,
  manifests: Manifest[],
): Promise<SourceItem[]> {
  const user = manifests.find(manifest => manifest.name === BEREAL_PATHS.user)?.json;
  const timeZone = timeZoneSchema.catch(context.timeZone).parse(getField(user, 'timezone'));
  const filesByName = await indexFiles(
    getStepContext(context, 0, 3),
    files.filter(file => !IGNORED_DIRECTORY_REGEX.test(file.directory)),
    file => file.name,
  );
  const { posts, skippedEntries } = await readPosts(
    getStepContext(context, 1, 3),
    manifests.filter(isBeRealManifest),
  );
  const items = await flatMapEntries(getStepContext(context, 2, 3), posts, post =>
    convertPost(post, filesByName, timeZone),
  );
  return items.concat(skippedEntries);
}
