import { BYTES_PER_GB, MAX_IMPORTED_BYTES } from '@fernday/domain';

export const importErrorMessages = {
  'import-limit-reached': `An account can bring in up to ${MAX_IMPORTED_BYTES / BYTES_PER_GB} GB, and yours has reached that.`,
  'import-undone': 'This import has been undone.',
  'import-file-missing': 'The file you chose is no longer on this phone. Choose it again.',
  'archive-not-zip': 'That isn’t a ZIP file. Choose the ZIP that the other app gave you.',
  'archive-truncated': 'That ZIP file is incomplete. Download or export it again.',
  'archive-encrypted': 'That ZIP file has a password. Export it again without one.',
  'archive-empty': 'That ZIP file has no days in it. Export it again.',
  'archive-nested':
    'That ZIP file has another ZIP inside. Unpack it in your Files app, then choose the one inside.',
  'archive-data-only':
    'That’s a data file without photos. Choose the whole export, which ends in .zip.',
  'archive-day-one-classic':
    'That’s a Day One Classic backup. Open it in today’s Day One, then export it as JSON.',
  'archive-apple-journal':
    'Fernday can’t read Apple Journal exports. You can choose the same photos from your library.',
  'archive-too-new': 'That export is from a newer Fernday. Update the app and try again.',
  'archive-unrecognized': 'That ZIP file isn’t an export from Day One, BeReal or Fernday.',
  'archive-manifest-invalid': 'The list of entries in that file is damaged. Export it again.',
  'archive-too-large': 'That file is too large. Export a few years at a time.',
};
