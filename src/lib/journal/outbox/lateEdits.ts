import type { Moment } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import { omitUnchangedFields } from './pendingChange';
import type { Details, LocalMedia, PendingChange, RetainedContent } from './pendingChangeFormat';
import { addUnsavedContent, removeAlternativeCopy, removeUnsavedContent } from './unsavedContent';
import { recordVisibility } from './visibility';

/** An edit that its moment can no longer accept, because the moment is sealed. */
export interface LateEdit {
  media?: LocalMedia;
  /** True when the user meant `media` to replace the capture of the sealed moment. */
  isMediaReplaced?: boolean;
  details?: Partial<Details>;
  taggedUserIds?: string[] | null;
}

/** Returns the parts of `moment` that `edit` would have removed or replaced. */
export function listRetainedParts(moment: Moment, edit: LateEdit): RetainedContent['parts'] {
  const details = omitUnchangedFields(edit.details ?? {}, moment);
  const isReplaced = (name: keyof Details): boolean => name in details && moment[name] !== null;
  const isNoteExtended = moment.note !== null && details.note?.startsWith(moment.note);
  const removedTags = difference(moment.taggedUserIds, edit.taggedUserIds ?? moment.taggedUserIds);
  return compact([
    edit.isMediaReplaced && 'media',
    isReplaced('mood') && 'mood',
    isReplaced('note') && !isNoteExtended && 'note',
    isReplaced('place') && 'place',
    isReplaced('weather') && 'weather',
    removedTags.length > 0 && 'tags',
  ] as const);
}

/** Makes `moment` private because the server keeps `parts` of it, and records why for the user. */
export function recordRetainedContent(
  change: PendingChange,
  moment: Moment,
  now: Date,
  { reason, parts }: Pick<RetainedContent, 'reason' | 'parts'>,
): PendingChange {
  const earlierContent = change.retainedContent;
  return {
    ...recordVisibility(removeAlternativeCopy(change, moment), moment, now, 'private'),
    taggedUserIds: null,
    retainedContent: {
      reason,
      parts: union(earlierContent?.parts ?? [], parts),
      wasShared:
        moment.visibility !== 'private' ||
        change.widening !== null ||
        (earlierContent?.wasShared ?? false),
      lostTagUserIds: union(
        earlierContent?.lostTagUserIds ?? [],
        change.taggedUserIds ?? moment.taggedUserIds,
      ),
      isNoticeDismissed: false,
    },
  };
}

/**
 * Keeps what `edit` adds to the sealed `moment` as unsaved content. When `edit` also removes or
 * replaces something, makes `moment` private, so that nobody else keeps seeing it.
 */
export function settleLateEdit(
  change: PendingChange,
  moment: Moment,
  now: Date,
  edit: LateEdit,
): PendingChange {
  const parts = listRetainedParts(moment, edit);
  const nextChange = mergeLateContent(change, moment, edit);
  return parts.length > 0
    ? recordRetainedContent(nextChange, moment, now, { reason: 'sealed', parts })
    : nextChange;
}

/** Records a `note` that was typed across midnight. It replaces the version saved before it. */
export function recordLateNote(
  change: PendingChange,
  moment: Moment,
  now: Date,
  note: string | null,
): PendingChange {
  const unsavedContents = change.unsavedContents.map(content =>
    content.reason === 'sealed' ? { ...content, details: { ...content.details, note } } : content,
  );
  return settleLateEdit({ ...change, unsavedContents }, moment, now, { details: { note } });
}

/**
 * Merges `edit` into the unsaved content with reason `sealed`. Adds a new content when there is
 * none, or when both have media.
 */
function mergeLateContent(change: PendingChange, moment: Moment, edit: LateEdit): PendingChange {
  const content = change.unsavedContents.find(
    ({ reason, media }) => reason === 'sealed' && !(media && edit.media),
  );
  const addedTags = difference(edit.taggedUserIds ?? [], moment.taggedUserIds);
  return addUnsavedContent(content ? removeUnsavedContent(change, content.id) : change, {
    ...content,
    reason: 'sealed',
    media: edit.media ?? content?.media ?? null,
    // A note in `content` was typed after midnight, so it is newer than one that was queued before.
    details: omitUnchangedFields({ ...edit.details, ...content?.details }, moment),
    taggedUserIds: union(content?.taggedUserIds ?? [], addedTags),
  });
}
