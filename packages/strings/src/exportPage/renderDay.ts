import { type ExportedDay, type ExportedPerson, getLocalTime, type Mood } from '@fernday/domain';
import { escape as escapeHtml } from 'es-toolkit/string/escape';

import { formatLocalDate } from '../dates';
import { moodNames } from '../moment';

/** The fill colour, and the SVG path of the eyes and mouth. */
const MOOD_ICONS: Record<Mood, { color: string; path: string }> = {
  happy: { color: '#FFD968', path: 'M8.5 9v1M15.5 9v1M7.5 14q4.5 5 9 0' },
  calm: {
    color: '#A9E0C3',
    path: 'M6.5 10q1.7 1.8 3.4 0M14.1 10q1.7 1.8 3.4 0M9.5 15.5q2.5 2 5 0',
  },
  loved: {
    color: '#FFC2D1',
    path: 'M6.5 10.5q1.7-2.4 3.4 0M14.1 10.5q1.7-2.4 3.4 0M8.5 14.5q3.5 4 7 0',
  },
  tired: { color: '#D3C9F2', path: 'M6.5 11h3M14.5 11h3M10.5 16h3' },
  sad: { color: '#B4D3F5', path: 'M8.5 9.5v1M15.5 9.5v1M8.5 17q3.5-3.5 7 0' },
  stressed: { color: '#FFBE96', path: 'M7 8.5l3 1.5M17 8.5l-3 1.5M8 16.5l2-1.5 2 1.5 2-1.5 2 1.5' },
};

function renderMedia({ file, isFileMissing, localDate, mediaType }: ExportedDay): string {
  if (file === null) {
    return '';
  }
  if (isFileMissing) {
    return `<p class="missing">This ${mediaType} couldn’t be found</p>`;
  }
  const url = escapeHtml(file);
  const date = formatLocalDate(localDate, 'weekdayDayMonthYear');
  // The time fragment makes Safari show the first frame.
  return mediaType === 'video'
    ? `<video src="${url}#t=0.001" aria-label="Video from ${date}" controls playsinline preload="metadata"></video>`
    : `<a href="${url}"><img src="${url}" alt="Photo from ${date}" loading="lazy"></a>`;
}

function renderMood(mood: Mood): string {
  const { color, path } = MOOD_ICONS[mood];
  const icon = `<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="12" fill="${color}"/><path d="${path}"/></svg>`;
  return `<p class="mood">${icon}${moodNames[mood]}</p>`;
}

function renderPeople(people: ExportedPerson[]): string {
  const names = people.map(person => `<bdi>${escapeHtml(person.displayName ?? 'someone')}</bdi>`);
  return `<p class="caption">With ${names.join(', ')}</p>`;
}

function renderPlace(label: string, name: string | null): string {
  const prefix = name ? `<bdi>${escapeHtml(name)}</bdi> · ` : '';
  return `<p class="caption">${prefix}${escapeHtml(label)}</p>`;
}

export function renderDay(
  day: ExportedDay,
  dateStyle: 'weekdayDayShortMonth' | 'dayShortMonthYear',
): string {
  const { capturedAt, localDate, mood, note, place, placeName, tags, timeZone } = day;
  const time = capturedAt === null ? '' : getLocalTime(new Date(capturedAt), timeZone);
  const details = [
    mood && renderMood(mood),
    note && `<p class="note" dir="auto">${escapeHtml(note)}</p>`,
    tags.length > 0 && renderPeople(tags),
    place && renderPlace(place.label, placeName),
  ];
  return `<article>
  ${renderMedia(day)}
  <div class="details">
    <header><h3>${formatLocalDate(localDate, dateStyle)}</h3><span class="caption">${time}</span></header>
    ${details.filter(Boolean).join('')}
  </div>
</article>`;
}
