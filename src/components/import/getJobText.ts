import { errorMessages, importJobStrings } from '@fernday/strings';

import type { JobState } from '@/lib/import/importTypes';

export function getJobText(state: JobState): { title: string; body: string } {
  switch (state.status) {
    case 'running':
    case 'paused':
      return importJobStrings[state.status];
    case 'waiting':
      return importJobStrings.getWaitText(state.reason);
    case 'failed':
      return state.reason === 'import-undone'
        ? importJobStrings.undone
        : { title: importJobStrings.failedTitle, body: errorMessages[state.reason] };
    case 'finished':
      return importJobStrings.formatFinishedText(state.progress.savedDayCount);
  }
}
