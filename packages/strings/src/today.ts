import { HOUR_MS } from '@fernday/domain';

import { formatCount } from './common';
import { formatDuration } from './dates';

export const todayStrings = {
  /** Never uses days, because a date can have 24 or 25 hours left. */
  formatRemainingTime(remainingMs: number): string {
    const hourCount = Math.floor(remainingMs / HOUR_MS);
    return `${hourCount > 0 ? `${hourCount} h` : formatDuration(remainingMs)} left today`;
  },
  openMoment: 'Open today’s moment',
  retake: 'Retake',
  cancelRetake: 'Cancel the retake',
  saveFailed: 'This moment isn’t saved yet',
  sealedHint: 'This day is sealed. The camera returns tomorrow.',
  savedToYesterday: 'Saved to yesterday, because you started before midnight.',
  viewMoment: 'View',
  recap: {
    titles: { week: 'Last week', month: 'Last month', year: 'Last year' },
    formatMomentCount: (momentCount: number): string => formatCount(momentCount, 'moment'),
  },
  microphone: {
    request: 'Videos have no sound · Allow microphone',
    denied: 'Microphone is off · Open settings',
  },
  camera: {
    hint: 'Tap for a photo, hold for video',
    recordingHint: 'Let go to finish',
    silentRecordingHint: 'No sound: the microphone is off',
    shutter: 'Shutter',
    takePhoto: 'Take a photo',
    recordVideo: 'Record a video',
    stopRecording: 'Stop recording',
    formatZoomFactor: (zoomFactor: number): string => `${zoomFactor}×`,
    flip: 'Flip camera',
    enableFlash: 'Turn flash on',
    disableFlash: 'Turn flash off',
    failed: 'The camera isn’t responding. Please try again.',
  },
  permission: {
    requestTitle: 'Ready for today’s moment?',
    requestBody:
      'Your phone will ask for the camera, then for the microphone so that videos have sound.',
    request: 'Continue',
    deniedTitle: 'The camera is off',
    deniedBody: 'Allow Fernday to use the camera in your phone’s settings to take today’s photo.',
  },
} as const;
