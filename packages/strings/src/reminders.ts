import { DAY_MS, type LocalDate, parseLocalDate } from '@fernday/domain';

interface ReminderText {
  title: string;
  body: string;
}

/** The count is not a multiple of 7, so a weekday does not always get the same text. */
const REMINDER_TEXTS = [
  { title: 'A moment for today?', body: 'One photo is all it takes.' },
  { title: 'What does today look like?', body: 'Keep a little of it, just as it is.' },
  { title: 'Look up for a second', body: 'Whatever is in front of you is worth keeping.' },
  { title: 'Ordinary days count too', body: 'They are often the best ones to look back on.' },
  { title: 'One for future you', body: 'What would you like to see again a year from now?' },
  { title: 'Anything make you smile?', body: 'Today has room for one moment.' },
  { title: 'There’s still time today', body: 'Take a photo whenever you’re ready.' },
  { title: 'Something small will do', body: 'A face, a meal, the light on the wall.' },
  { title: 'How has today been?', body: 'Say it with a photo or a few seconds of video.' },
  { title: 'A quiet minute', body: 'Pause, look around and keep what you see.' },
] as const;

/** Depends only on `localDate`, so the phone and the server choose the same text. */
export function getReminderText(localDate: LocalDate): ReminderText {
  const dayIndex = parseLocalDate(localDate).getTime() / DAY_MS;
  return REMINDER_TEXTS[dayIndex % REMINDER_TEXTS.length] ?? REMINDER_TEXTS[0];
}

/** Android lists these names in the app's notification settings. */
export const notificationChannelNames = {
  reminders: 'Daily reminder',
  friends: 'Friends',
  uploads: 'Moments waiting to upload',
};
