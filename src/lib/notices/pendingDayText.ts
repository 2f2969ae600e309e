import {
  errorMessages,
  formatMomentName,
  formatSyncStatus,
  pendingDayStrings,
} from '@fernday/strings';

import type { PendingDay, SyncStatus } from '@/lib/journal/journalTypes';

import { formatRemainingAudience, isDisconnected } from './audienceText';
import {
  formatLocalDeadline,
  joinSentences,
  type NoticeText,
  type TimeContext,
} from './noticeText';
import { isUnconfirmedDeletion } from './pendingDeletion';

const strings = pendingDayStrings;

/** Returns the notice for `day`, or null when its `syncStatus` label needs no explanation. */
export function formatPendingDayNotice(day: PendingDay, context: TimeContext): NoticeText | null {
  const { audienceStatus, deadline, kind, localDate, syncStatus } = day;
  const momentName = formatMomentName(localDate, context.today);
  if (syncStatus.kind === 'local-only') {
    return { title: strings.localOnlyTitle, body: strings.formatLocalOnlyBody(1) };
  }
  if (syncStatus.kind === 'failed') {
    return {
      title: formatFailureTitle(kind, momentName),
      body: joinSentences([errorMessages[syncStatus.reason], formatRemainingAudience(day)]),
    };
  }
  if (isUnconfirmedDeletion(day)) {
    return formatDeletionNotice(day, context);
  }
  if (kind === 'edit' && deadline !== null) {
    return formatEditNotice(day, deadline, context);
  }
  if (audienceStatus.kind === 'narrowing') {
    return {
      title: strings.formatNarrowingTitle(momentName),
      body: joinSentences([formatCause(syncStatus), formatRemainingAudience(day)]),
    };
  }
  return kind === 'new-moment' && localDate < context.today
    ? { ...formatUploadsNotice([day], context), title: strings.formatUploadTitle(momentName) }
    : null;
}

/** Returns one notice for the new moments of `days`, oldest first, which can all still upload. */
export function formatUploadsNotice(days: PendingDay[], context: TimeContext): NoticeText {
  const deadlineMs = Math.min(...days.map(day => day.deadline ?? Infinity));
  const cause = days.map(day => formatCause(day.syncStatus)).find(text => text !== null);
  return {
    title: strings.formatUploadsTitle(days.length),
    body: joinSentences([
      cause ?? null,
      strings.formatUploadBody(formatLocalDeadline(deadlineMs, context), days.length),
    ]),
  };
}

function formatEditNotice(day: PendingDay, deadlineMs: number, context: TimeContext): NoticeText {
  const { audienceStatus, localDate, storedVisibility, syncStatus } = day;
  const audience = formatRemainingAudience(day);
  if (context.now.getTime() < deadlineMs) {
    return {
      title: strings.formatEditTitle(
        formatLocalDeadline(deadlineMs, context),
        isDisconnected(syncStatus),
      ),
      body: joinSentences([audience, strings.editBody, formatCause(syncStatus)]),
    };
  }
  const staysShared = storedVisibility !== 'private' && audienceStatus.kind !== 'narrowing';
  return {
    title: strings.formatOverdueEditTitle(formatMomentName(localDate, context.today)),
    body: joinSentences([
      strings.overdueEditBody,
      audience,
      staysShared && strings.overdueSharedEditBody,
    ]),
  };
}

function formatDeletionNotice(day: PendingDay, context: TimeContext): NoticeText {
  const { deadline, localDate, syncStatus } = day;
  const momentName = formatMomentName(localDate, context.today);
  const audience = formatRemainingAudience(day);
  if (deadline !== null && context.now.getTime() >= deadline) {
    return {
      title: strings.formatOverdueDeletionTitle(momentName),
      body: joinSentences([strings.overdueDeletionBody, audience]),
    };
  }
  const deadlineWarning =
    deadline !== null &&
    strings.formatDeletionBody(formatLocalDeadline(deadline, context), isDisconnected(syncStatus));
  return {
    title: strings.formatDeletionTitle(momentName),
    body: joinSentences([audience, deadlineWarning, formatCause(syncStatus)]),
  };
}

function formatFailureTitle(kind: PendingDay['kind'], momentName: string): string {
  switch (kind) {
    case 'new-moment':
      return strings.formatFailedUploadTitle(momentName);
    case 'deletion':
      return strings.formatDeletionTitle(momentName);
    default:
      return strings.formatFailedEditTitle(momentName);
  }
}

/** Returns null for `offline`, which the badge in the screen's header names already. */
function formatCause(syncStatus: SyncStatus): string | null {
  return syncStatus.kind === 'waiting' && syncStatus.reason !== 'offline'
    ? `${formatSyncStatus(syncStatus)}.`
    : null;
}
