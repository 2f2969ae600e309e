import {
  MAX_NOTE_LENGTH,
  type MediaType,
  type Mood,
  type Visibility,
  type Weather,
} from '@fernday/domain';

export const moodNames: Record<Mood, string> = {
  happy: 'Happy',
  calm: 'Calm',
  loved: 'Loved',
  tired: 'Tired',
  sad: 'Sad',
  stressed: 'Stressed',
};

export const visibilityNames: Record<Visibility, string> = {
  private: 'Only me',
  friends: 'Friends',
  globe: 'Globe',
};

export const mediaTypeNames: Record<MediaType, string> = { photo: 'photo', video: 'video' };

export function formatWeather({ tempC, symbol }: Pick<Weather, 'tempC' | 'symbol'>): string {
  return `${Math.round(tempC)} °C, ${symbol}`;
}

export const syncStrings = {
  discard: 'Discard',
  discardTitle: 'Discard this for good?',
  discardBody: 'It exists only on this phone, so it can’t be brought back.',
  formatSaveMediaLabel: (mediaType: MediaType): string => `Save ${mediaTypeNames[mediaType]}`,
  copyNote: 'Copy or share note',
} as const;

export const momentStrings = {
  sealed: 'Sealed',
  sealsAtMidnight: 'Seals at midnight',
  mediaUnavailable: 'Couldn’t load. Tap to try again',
  mute: 'Mute',
  unmute: 'Unmute',
  note: {
    label: 'Note',
    placeholder: 'Add a note about today…',
    formatEditLabel: (note: string | null): string => (note ? `Edit note: ${note}` : 'Add a note'),
    formatCharacterCount: (length: number): string => `${length}/${MAX_NOTE_LENGTH}`,
    sealed: 'The day sealed at midnight, so this note can’t change. Your words are kept to copy.',
  },
  mood: {
    add: 'Mood',
    title: 'How did today feel?',
    none: 'No mood',
    formatChipLabel: (mood: Mood): string => `Mood: ${moodNames[mood]}`,
  },
  tag: 'Tag',
  place: {
    add: 'Place',
    locating: 'Finding place…',
    removeTitle: 'Remove the place?',
    removeBody: 'You can add it again until midnight.',
    removeGlobeBody: 'The globe needs a place, so this moment will be shared with friends only.',
    remove: 'Remove place',
    unavailable: 'We couldn’t find where you are. Please try again.',
    deniedTitle: 'Location is off',
    deniedBody: 'Allow location in settings to add a place or share a moment on the globe.',
  },
  removeWeather: {
    title: 'Remove the weather?',
    body: 'It can’t be added again.',
    confirmLabel: 'Remove weather',
  },
  visibility: {
    title: 'Who can see this?',
    formatChipLabel: (visibility: Visibility): string =>
      `Visible to: ${visibilityNames[visibility]}`,
    privateHint: 'Only you can see this moment.',
    formatFriendsHint(friendCount: number): string {
      if (friendCount === 0) {
        return 'Friends you add will see this moment.';
      }
      return `Your ${friendCount === 1 ? 'friend' : `${friendCount} friends`} can see this moment.`;
    },
    globeNeedsLocation: 'The globe needs location, which is off.',
    globeNeedsPlace: 'Add a place to use the globe.',
    clearTagsTitle: 'Remove the tags too?',
    clearTagsBody: 'A moment only you can see can’t have tags.',
    clearTagsAction: 'Make it private',
  },
  delete: {
    action: 'Delete moment',
    title: 'Delete today’s moment?',
    body: 'It will be gone for good. You can keep a new one until midnight.',
    confirm: 'Delete',
    done: 'Moment deleted',
  },
  detail: {
    more: 'More',
    formatShareLabel: (mediaType: MediaType): string => `Share ${mediaTypeNames[mediaType]}`,
    savingToPhotos: 'Saving to your photos…',
    savedToPhotos: 'Saved to your photos',
    photosDenied: 'Fernday isn’t allowed to add to your photos',
    hide: 'Hide from memories',
    unhide: 'Show in memories',
    hidden: 'Hidden from On this day and recaps',
    unhidden: 'Back in your memories',
    formatOpenViewerLabel: (mediaType: MediaType): string =>
      `Show the whole ${mediaTypeNames[mediaType]}`,
    formatViewerLabel: (mediaType: MediaType): string => `Whole ${mediaTypeNames[mediaType]}`,
    previous: 'Earlier moment',
    next: 'Later moment',
    formatOpenStoryLabel: (name: string): string => `Open ${name}’s story`,
    offlineBody: 'This moment will open when you reconnect.',
    unavailableTitle: 'This moment is no longer available',
    unavailableBody: 'It may have been deleted or made private.',
  },
} as const;
