import { type ExportedDay, getMonthKey, type MonthKey } from '@fernday/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { escape as escapeHtml } from 'es-toolkit/string/escape';

import { commonStrings, formatCount } from '../common';
import { formatLocalDate } from '../dates';
import { exportStrings } from '../export';
import { PAGE_STYLES } from './pageStyles';
import { renderDay } from './renderDay';

interface ExportPageContent {
  /** The fields of account.json that the page shows. */
  account: { profile: { displayName: string }; volume?: { number: number; isLast: boolean } };
  /** Oldest first. */
  moments: ExportedDay[];
  unsavedItems?: ExportedDay[];
}

function formatSummary({ account: { volume }, moments }: ExportPageContent): string {
  const first = moments[0]?.localDate;
  const last = moments.at(-1)?.localDate;
  const isOneOfSeveral = volume && (volume.number > 1 || !volume.isLast);
  const parts = [
    isOneOfSeveral && exportStrings.formatVolumeName(volume.number),
    first ? formatCount(moments.length, 'moment') : 'No moments yet',
    first && last && exportStrings.formatDateRange({ first, last }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function renderNavigation(monthKeys: MonthKey[]): string {
  const monthKeysByYear = groupBy(monthKeys, monthKey => monthKey.slice(0, 4));
  const rows = Object.entries(monthKeysByYear).map(([year, keys]) => {
    const links = keys.map(
      key => `<a href="#${key}">${formatLocalDate(`${key}-01`, 'shortMonth')}</a>`,
    );
    return `<p><b>${year}</b>${links.join('')}</p>`;
  });
  return `<nav aria-label="Months">${rows.join('\n')}</nav>`;
}

function renderSection(id: string, title: string, summary: string, days: string[]): string {
  return `<section id="${id}">
<header><h2>${title}</h2><p class="summary">${summary}</p></header>
<div class="days">${days.join('\n')}</div>
</section>`;
}

function renderMonth([monthKey, moments]: [MonthKey, ExportedDay[]]): string {
  const title = formatLocalDate(`${monthKey}-01`, 'monthYear');
  const days = moments.map(moment => renderDay(moment, 'weekdayDayShortMonth'));
  return renderSection(monthKey, title, formatCount(moments.length, 'moment'), days);
}

function renderUnsavedItems(items: ExportedDay[]): string {
  const days = items.map(item => renderDay(item, 'dayShortMonthYear'));
  return renderSection(
    'unsaved',
    'Also on your phone',
    'Retakes and notes that aren’t in the days above',
    days,
  );
}

/** Returns the index.html of an export. It has no script, and loads only the archive's own media. */
export function renderExportPage(content: ExportPageContent): string {
  const { account, moments, unsavedItems = [] } = content;
  const name = escapeHtml(account.profile.displayName);
  const momentsByMonth = groupBy(moments, moment => getMonthKey(moment.localDate));
  const monthKeys = Object.keys(momentsByMonth);
  const [prefix, suffix] = commonStrings.wordmark;
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${name}’s journal · Fernday</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header>
<p class="wordmark">${prefix}<span>${suffix}</span></p>
<h1><bdi>${name}</bdi>’s journal</h1>
<p class="summary">${formatSummary(content)}</p>
${monthKeys.length > 1 ? renderNavigation(monthKeys) : ''}
</header>
<main>
${Object.entries(momentsByMonth).map(renderMonth).join('\n')}
${unsavedItems.length > 0 ? renderUnsavedItems(unsavedItems) : ''}
</main>
<footer>This page works offline. Unzip the whole export, and keep the page beside its media folder.</footer>
</body>
</html>
`;
}
