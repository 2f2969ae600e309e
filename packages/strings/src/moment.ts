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
  sealing: {
    savedDraftStatus: 'Saved · editable until midnight',
    draft: {
      status: 'Editable until midnight',
      title: 'Yours to change until midnight',
      body: 'You can retake, edit or delete this moment today. At midnight it’s sealed: kept for good, and it can’t be edited or deleted. You can always make it private.',
    },
    sealed: {
      status: 'Sealed',
      title: 'This day is sealed',
      body: 'At midnight a moment is kept for good, so it can’t be edited or deleted. You can still make it private, or leave it out of On this day and recaps.',
    },
    friendBody:
      'A moment can be changed until midnight on the day it was taken. Then it’s sealed, and stays as it is.',
  },
  mediaUnavailable: 'Couldn’t load. Tap to try again',
  mute: 'Mute',
  unmute: 'Unmute',
  note: {
    label: 'Note',
    placeholder: 'Add a note about today…',
    formatEditLabel: (note: string | null): string => (note ? `Edit note: ${note}` : 'Add a note'),
    formatCharacterCount: (length: number): string => `${length}/${MAX_NOTE_LENGTH}`,
    sealed:
      'The day sealed at midnight, so this note can’t change. You can still copy what you wrote.',
    overlong: `Too long to save. Shorten it to ${MAX_NOTE_LENGTH} characters.`,
  },
  mood: {
    title: 'How did today feel?',
    none: 'No mood',
    clearHint: 'Removes the mood',
    formatChipLabel: (mood: Mood): string => `Mood: ${moodNames[mood]}`,
  },
  tag: 'Tag friends',
  place: {
    add: 'Add place',
    locating: 'Finding place…',
    removeBody: 'If you remove it, you can add it again until midnight.',
    removeGlobeBody: 'The globe needs a place. Without one, only friends see this moment.',
    remove: 'Remove place',
    unavailable: 'We couldn’t find where you are. Please try again.',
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
    body: 'It will be gone for good. You can take a new one until midnight.',
    confirm: 'Delete',
    done: 'Moment deleted',
  },
  detail: {
    more: 'More',
    formatShareLabel: (mediaType: MediaType): string => `Share ${mediaTypeNames[mediaType]}`,
    savingToPhotos: 'Saving to your photos…',
    savedToPhotos: 'Saved to your photos',
    photosDenied: 'Fernday isn’t allowed to add to your photos',
    hide: 'Leave out of On this day and recaps',
    unhide: 'Include in On this day and recaps',
    hidden: 'Left out of On this day and recaps',
    hiddenStatus: 'Hidden day: not in On this day or recaps',
    unhidden: 'Back in On this day and recaps',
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
