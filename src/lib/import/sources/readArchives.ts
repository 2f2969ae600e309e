import { AppError, type ErrorReason, EXPORT_PATHS } from '@fernday/domain';
import { partition } from 'es-toolkit/array/partition';

import type { PickedFile } from '@/platform/pickedFile';

import { type Archive, openArchive } from './archive';
import { BEREAL_PATHS, isBeRealManifest, readBeRealItems } from './beReal';
import { isDayOneManifest, readDayOneItems } from './dayOne';
import { isFerndayManifest, readFerndayItems } from './fernday';
import { groupItems } from './groupItems';
import { type Manifest, readManifests } from './manifests';
import { measureClips } from './measureClips';
import {
  flatMapSteps,
  getStepContext,
  type ReadContext,
  type ReaderServices,
  type ReadOptions,
} from './readContext';
import type { SourceItem } from './sourceItems';
import type { SourceContents } from './sourceTypes';

const FORMATS = [
  { isManifest: isFerndayManifest, readItems: readFerndayItems },
  { isManifest: isBeRealManifest, readItems: readBeRealItems },
  { isManifest: isDayOneManifest, readItems: readDayOneItems },
];

const ENTRY_LIST_NAMES = [EXPORT_PATHS.moments, BEREAL_PATHS.memories, BEREAL_PATHS.posts];
const OPTIONAL_MANIFEST_NAMES = [EXPORT_PATHS.account, BEREAL_PATHS.user];

/** An archive with more JSON files has one for each entry or photo, so it is not from Day One. */
const MAX_JOURNAL_COUNT = 200;

const UNSUPPORTED_LAYOUTS: { pathRegex: RegExp; reason: ErrorReason }[] = [
  { pathRegex: /\.doentry$/i, reason: 'archive-day-one-classic' },
  { pathRegex: /Entries\/\d{4}-\d\d-\d\d[^/]*\.html$/, reason: 'archive-apple-journal' },
  { pathRegex: /\.zip$/i, reason: 'archive-nested' },
];

function diagnoseUnsupportedArchive({ files }: Archive): ErrorReason {
  if (files.length === 0) {
    return 'archive-empty';
  }
  const layout = UNSUPPORTED_LAYOUTS.find(({ pathRegex }) =>
    files.some(file => pathRegex.test(file.path)),
  );
  return layout?.reason ?? 'archive-unrecognized';
}

/** Fernday and BeReal use fixed names. Any JSON file outside their exports can be a Day One journal. */
async function findManifests(context: ReadContext, archive: Archive): Promise<Manifest[]> {
  const [namedFiles, otherFiles] = partition(
    archive.files.filter(({ name }) => name.endsWith('.json')),
    ({ name }) => ENTRY_LIST_NAMES.includes(name) || OPTIONAL_MANIFEST_NAMES.includes(name),
  );
  const namedManifests = await readManifests(context, archive, namedFiles);
  const exportDirectories = namedManifests
    .filter(manifest => isFerndayManifest(manifest) || isBeRealManifest(manifest))
    .map(manifest => manifest.directory);
  const journalFiles = otherFiles.filter(
    ({ path }) => !exportDirectories.some(directory => path.startsWith(directory)),
  );
  return journalFiles.length > MAX_JOURNAL_COUNT
    ? namedManifests
    : namedManifests.concat(await readManifests(context, archive, journalFiles));
}

/** Names in a legacy encoding can decode to one path, of which only one entry can be extracted. */
function assertUniquePaths(journals: Manifest[]): void {
  const paths = journals.map(journal => journal.path);
  if (new Set(paths).size < paths.length) {
    throw new AppError('archive-manifest-invalid', `Journals share a path: ${paths.join(', ')}`);
  }
}

async function readArchive(context: ReadContext, file: PickedFile): Promise<SourceItem[]> {
  const archive = await openArchive(getStepContext(context, 0, 3), file.path);
  const manifests = await findManifests(context, archive);
  const invalidManifest = manifests.find(
    ({ name, json }) => json === undefined && !OPTIONAL_MANIFEST_NAMES.includes(name),
  );
  if (invalidManifest) {
    throw new AppError(
      'archive-manifest-invalid',
      `"${invalidManifest.path}" in "${file.name}" is not valid JSON`,
    );
  }
  const formats = FORMATS.filter(format => manifests.some(format.isManifest));
  if (formats.length === 0) {
    throw new AppError(diagnoseUnsupportedArchive(archive), `"${file.name}" has no known manifest`);
  }
  assertUniquePaths(manifests.filter(isDayOneManifest));
  const items = await flatMapSteps(getStepContext(context, 1, 3), formats, (stepContext, format) =>
    format.readItems(stepContext, archive, manifests),
  );
  return measureClips(getStepContext(context, 2, 3), archive, items);
}

/** Reads exports of Fernday, BeReal and Day One. One unusable file rejects with an `AppError`. */
export async function readArchives(
  services: ReaderServices,
  files: readonly PickedFile[],
  options: ReadOptions,
): Promise<SourceContents> {
  const context = { ...options, services };
  const items = await flatMapSteps(context, files, readArchive);
  if (items.length === 0) {
    throw new AppError(
      'archive-empty',
      `The manifests of ${files.length} archives have no entries`,
    );
  }
  return groupItems(context, items);
}
