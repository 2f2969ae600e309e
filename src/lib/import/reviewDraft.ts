import { v4 as createUuid } from 'uuid';

import { buildReview } from './buildReview';
import type { ImportContext } from './importContext';
import type { Importer, ImportReview, ImportState } from './importTypes';
import { createPreviewLoader } from './previewLoader';
import { readPickedFiles } from './readPickedFiles';
import { mergeContents } from './sources/mergeContents';
import type { SourceContents } from './sources/sourceTypes';

/** An import before it starts. Only its picked files are stored, so it ends with the process. */
export interface ReviewDraft extends Pick<
  Importer,
  'addFiles' | 'chooseCandidate' | 'loadPreview'
> {
  importId: string;
  /** Aborts reading and previews. `onChange` is not called afterwards. */
  stop(): void;
}

export function createReviewDraft(
  context: ImportContext,
  onChange: (state: ImportState) => void,
): ReviewDraft {
  const importId = createUuid();
  const controller = new AbortController();
  const { signal } = controller;
  let contents: SourceContents | null = null;
  let review: ImportReview | null = null;

  function publishState(state: ImportState): void {
    if (!signal.aborted) {
      onChange(state);
    }
  }

  const onProgress = (fraction: number | null): void =>
    publishState({ status: 'reading', fraction });
  const publishReview = (): void =>
    publishState(review ? { status: 'reviewing', review } : { status: 'idle' });

  return {
    importId,
    loadPreview: createPreviewLoader(context, importId, signal),
    stop: () => controller.abort(),

    async addFiles(pickerKind) {
      onProgress(null);
      try {
        const options = { importId, signal, onProgress };
        const newContents = await readPickedFiles(context, pickerKind, options);
        if (newContents) {
          contents = contents ? mergeContents(contents, newContents) : newContents;
          review = await buildReview(context, contents, review?.choices ?? {});
        }
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
      } finally {
        publishReview();
      }
    },

    chooseCandidate(localDate, candidateIndex) {
      review &&= { ...review, choices: { ...review.choices, [localDate]: candidateIndex } };
      publishReview();
    },
  };
}
