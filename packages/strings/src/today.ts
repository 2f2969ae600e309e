import { formatDuration } from './dates';

export const todayStrings = {
  formatRemainingTime: (remainingMs: number): string => `${formatDuration(remainingMs)} left today`,
  openMoment: 'Open today’s moment',
  retake: 'Retake',
  cancelRetake: 'Keep the current moment',
  saveFailed: 'This moment isn’t saved yet',
  sealedHint: 'This day is sealed. The camera returns tomorrow.',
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
    requestBody: 'Fernday needs the camera, and the microphone for sound in videos.',
    request: 'Continue',
    deniedTitle: 'The camera is off',
    deniedBody: 'Allow Fernday to use the camera in settings to keep today’s moment.',
  },
} as const;
