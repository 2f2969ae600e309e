import { getInviteLink, getMomentId } from '@fernday/domain';
import {
  accountStrings,
  addFriendStrings,
  blockedPeopleStrings,
  captureChoiceStrings,
  commonStrings,
  deleteAccountStrings,
  exportStrings,
  formatFullDate,
  friendMomentStrings,
  friendStrings,
  globeStrings,
  hiddenDaysStrings,
  historyStrings,
  importJobStrings,
  importReviewStrings,
  importStrings,
  introductionStrings,
  inviteStrings,
  legalStrings,
  momentStrings,
  placeStrings,
  playStrings,
  profileStrings,
  recapStrings,
  settingsStrings,
  signInStrings,
  storyStrings,
  tabStrings,
  todayStrings,
} from '@fernday/strings';

import { encodeFields } from './encodeFields';
import type { Action, Step } from './runTypes';
import {
  buildArchiveTexts,
  buildMoment,
  buildProfile,
  GLOBE_POST_COUNT,
  TODAY,
  USER_ID,
} from './sampleAccount';

const pressButton = (label: string): Action => ({ kind: 'press', role: 'button', label });
const pressRadio = (label: string): Action => ({ kind: 'press', role: 'radio', label });
const pressTab = (label: string): Action => ({ kind: 'press', role: 'tab', label });
const enterText = (label: string, text: string): Action => ({ kind: 'enterText', label, text });
const openLink = (url: string): Action => ({ kind: 'openLink', url });
const formatDay = (localDate: string): string => `${formatFullDate(localDate, TODAY)}, photo`;

function measureStep(name: string, action: Action, expectedText: string): Step {
  return { name, action, expectedText };
}

const { search, views } = historyStrings;
const { shutter } = todayStrings.camera;
const user = buildProfile(0);
const friendName = buildProfile(1).displayName;
/** The friends' moments have one capture time, so their document ids decide the order. */
const firstCardName = buildProfile(17).displayName;

export const LAUNCH: Step = { action: { kind: 'launch' } };
const GO_BACK: Step = { action: pressButton(commonStrings.back) };
export const OPEN_CALENDAR: Step = { action: pressTab(tabStrings.calendar) };
const DELETE_PROFILE: Step = {
  action: { kind: 'setDocument', collectionId: 'users', documentId: USER_ID, fields: null },
};
const CAPTURE_ON_OTHER_PHONE: Step = {
  action: {
    kind: 'setDocument',
    collectionId: 'moments',
    documentId: getMomentId(USER_ID, TODAY),
    fields: encodeFields(buildMoment(USER_ID, 0)),
  },
};

export const COLD_START = measureStep('Cold start to Today', LAUNCH.action, shutter);
/** For an account without friends, on a phone without `hasPermissions`. */
export const MINIMAL_COLD_START: Step = {
  ...measureStep(
    'Cold start, no friends or camera',
    LAUNCH.action,
    todayStrings.permission.requestTitle,
  ),
  durationMs: 1_000,
};
export const TAKE_PHOTO = measureStep('Take a photo', pressButton(shutter), todayStrings.retake);
export const RESTORE = measureStep(
  'Sign in and restore',
  enterText(signInStrings.code.label, '123456'),
  shutter,
);

/** Opens a screen with the button `label`, and closes it again. */
function visitScreen(name: string, label: string, expectedText: string): Step[] {
  return [measureStep(name, pressButton(label), expectedText), GO_BACK];
}

export function expectMomentCount(momentCount: number): Step {
  return { ...OPEN_CALENDAR, expectedText: historyStrings.formatOverline(momentCount) };
}

export const SIGN_IN_STEPS = [
  measureStep('First launch', LAUNCH.action, signInStrings.sendCode),
  { action: enterText(signInStrings.email, 'person@example.com') },
  measureStep('Sign-in code', pressButton(signInStrings.sendCode), signInStrings.code.title),
  RESTORE,
];

export const START_IMPORT = measureStep(
  'Import, saving',
  pressButton(importReviewStrings.confirm.action),
  importJobStrings.running.title,
);

/** Leads from a launch to the confirmation of an import of `dayCount` days. */
export function listImportReviewSteps(dayCount: number): Step[] {
  const { confirm, day, formatStartLabel, formatTitle } = importReviewStrings;
  const sourceLabel = importStrings.sources['day-one'].title;
  return [
    LAUNCH,
    { action: { kind: 'setArchive', texts: buildArchiveTexts(dayCount) } },
    { action: pressButton(tabStrings.settings) },
    measureStep('Import', pressButton(importStrings.title), sourceLabel),
    measureStep('Import, reading', pressButton(sourceLabel), formatTitle(dayCount)),
    measureStep('Import, a day', pressButton('1 March 2017'), day.skip),
    { action: pressButton(commonStrings.done) },
    measureStep('Import, confirming', pressButton(formatStartLabel(dayCount)), confirm.action),
  ];
}

/** Each starts from a new installation. */
export const FIRST_LAUNCH_SCENARIOS: Record<string, Step[]> = {
  signIn: SIGN_IN_STEPS,
  newAccount: [
    DELETE_PROFILE,
    ...SIGN_IN_STEPS.filter(step => step !== RESTORE).map(({ action }) => ({ action })),
    measureStep('Introduction', RESTORE.action, introductionStrings.title),
    measureStep('Profile setup', pressButton(introductionStrings.continue), profileStrings.title),
  ],
};

/** Each runs in a new process, on the data that `SIGN_IN_STEPS` left on the device. */
export const SCENARIOS: Record<string, Step[]> = {
  today: [COLD_START, TAKE_PHOTO],
  conflict: [
    LAUNCH,
    CAPTURE_ON_OTHER_PHONE,
    measureStep('Capture choice', TAKE_PHOTO.action, captureChoiceStrings.title),
  ],
  month: [
    LAUNCH,
    measureStep('Calendar', OPEN_CALENDAR.action, formatDay('2027-03-04')),
    measureStep(
      'A full month',
      pressButton(historyStrings.previous.month),
      formatDay('2027-02-28'),
    ),
    ...visitScreen('Moment', formatDay('2027-02-14'), momentStrings.detail.previous),
    measureStep('Recap', pressButton(recapStrings.open), recapStrings.unitLabel),
    measureStep('Recap days', pressButton(recapStrings.days.title), commonStrings.done),
  ],
  year: [
    LAUNCH,
    OPEN_CALENDAR,
    measureStep('Year', pressRadio(views.year), formatDay('2027-03-04')),
    measureStep('A full year', pressButton(historyStrings.previous.year), formatDay('2026-12-31')),
    measureStep(
      'Year of moods',
      pressRadio(historyStrings.year.modes.moods),
      formatDay('2026-12-31'),
    ),
  ],
  play: [
    LAUNCH,
    OPEN_CALENDAR,
    { action: pressButton(historyStrings.previous.month) },
    measureStep('Play a month', pressButton(playStrings.play), playStrings.next),
    { action: pressButton(commonStrings.close) },
    { action: pressRadio(views.year) },
    { action: pressButton(historyStrings.previous.year) },
    measureStep('Play a year', pressButton(playStrings.play), playStrings.next),
  ],
  search: [
    LAUNCH,
    OPEN_CALENDAR,
    measureStep('Timeline', pressRadio(views.timeline), search.open),
    measureStep('Search', pressButton(search.open), formatDay('2027-03-04')),
    measureStep('Search, first key', enterText(search.field, 'c'), 'found'),
    measureStep('Search, two words', enterText(search.field, 'creme sao'), 'found'),
  ],
  map: [
    LAUNCH,
    OPEN_CALENDAR,
    measureStep('Map', pressRadio(views.map), 'more places'),
    measureStep('Name a place', pressButton('Home, '), placeStrings.naming.field),
  ],
  friends: [
    LAUNCH,
    measureStep('Friends', pressTab(tabStrings.friends), friendName),
    ...visitScreen(
      'A friend’s moment',
      `${firstCardName}’s photo`,
      friendMomentStrings.formatNextLabel('Person'),
    ),
    measureStep(
      'Story',
      pressButton(friendStrings.formatStoryLabel(friendName, false)),
      storyStrings.today,
    ),
    measureStep(
      'Together',
      pressRadio(storyStrings.views.together),
      storyStrings.togetherEmptyTitle,
    ),
    GO_BACK,
    ...visitScreen('Add a friend', tabStrings.addFriend, addFriendStrings.limitTitle),
    measureStep(
      'Invite',
      openLink(getInviteLink('ABCDE12345')),
      inviteStrings.formatInviteTitle('Ivy'),
    ),
  ],
  globe: [
    LAUNCH,
    measureStep(
      'Globe',
      pressTab(tabStrings.globe),
      globeStrings.formatPostCount(GLOBE_POST_COUNT),
    ),
    ...visitScreen('Globe list', globeStrings.list.openLabel, globeStrings.list.worldTitle),
    measureStep('Globe card', pressButton('Someone’s photo'), globeStrings.post.title),
    measureStep(
      'Globe viewer',
      pressButton(globeStrings.post.showFullScreen),
      globeStrings.post.showArea,
    ),
  ],
  // The last step covers two batches.
  import: [...listImportReviewSteps(2_000), { ...START_IMPORT, durationMs: 1_400 }],
  settings: [
    LAUNCH,
    measureStep('Settings', pressButton(tabStrings.settings), settingsStrings.reminder.toggle),
    ...visitScreen(
      'Edit profile',
      settingsStrings.formatEditProfileLabel(user.displayName, user.handle),
      profileStrings.name,
    ),
    ...visitScreen('Change email', accountStrings.email.row, accountStrings.email.current),
    ...visitScreen('Change handle', accountStrings.handle.row, accountStrings.handle.title),
    ...visitScreen('Hidden days', hiddenDaysStrings.title, hiddenDaysStrings.emptyTitle),
    ...visitScreen('Blocked people', blockedPeopleStrings.title, blockedPeopleStrings.emptyBody),
    ...visitScreen('Export', exportStrings.row, exportStrings.title),
    ...visitScreen('Delete account', deleteAccountStrings.title, deleteAccountStrings.exportAction),
    ...visitScreen('Legal', legalStrings.terms.title, legalStrings.terms.title),
  ],
};
