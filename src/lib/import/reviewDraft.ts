import { v4 as createUuid } from 'uuid';

import { buildReview } from './buildReview';
import type { ImportContext } from './importContext';
import type { Importer, ImportReview, ImportState } from './importTypes';
import { createPreviewLoader } from './previewLoader';
import { readPickedFiles } from './readPickedFiles';
import { mergeContents } from './sources/mergeContents';
import { assertNotAborted } from './sources/readContext';
import type { SourceContents } from './sources/sourceTypes';

/** An import before it starts. Only its picked files are stored, so it ends with the process. */
export interface ReviewDraft extends Pick<
  Importer,
  'addFiles' | 'cancelReading' | 'chooseCandidate' | 'loadPreview'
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
  let readController: AbortController | null = null;
  let contents: SourceContents | null = null;
  let review: ImportReview | null = null;

  function publishState(state: ImportState, signal: AbortSignal): void {
    if (!signal.aborted) {
      onChange(state);
    }
  }

  const publishReview = (signal = controller.signal): void =>
    publishState(review ? { status: 'reviewing', review } : { status: 'idle' }, signal);

  return {
    importId,
    loadPreview: createPreviewLoader(context, importId, controller.signal),

    stop() {
      controller.abort();
      readController?.abort();
    },

    async addFiles(pickerKind) {
      readController = new AbortController();
      const { signal } = readController;
      const onProgress = (fraction: number | null): void =>
        publishState({ status: 'reading', fraction }, signal);
      onProgress(null);
      try {
        const options = { importId, signal, onProgress };
        const newContents = await readPickedFiles(context, pickerKind, options);
        if (newContents) {
          const nextContents = contents ? mergeContents(contents, newContents) : newContents;
          const nextReview = await buildReview(context, nextContents, review?.choices ?? {});
          assertNotAborted(signal);
          contents = nextContents;
          review = nextReview;
        }
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
      } finally {
        publishReview(signal);
      }
    },

    cancelReading() {
      readController?.abort();
      publishReview();
    },

    chooseCandidate(localDate, candidateIndex) {
      review &&= { ...review, choices: { ...review.choices, [localDate]: candidateIndex } };
      publishReview();
    },
  };
}
