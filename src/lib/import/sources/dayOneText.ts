import { createNormalizedNote } from './noteText';
import type { NoteText } from './sourceTypes';

/** More than the longest note has. Regular expressions are slow on Hermes, so the rest is not read. */
const MAX_CONVERTED_LENGTH = 5_000;

/** Matches a line that only embeds a file. */
const EMBED_LINE_REGEX = /^!\[\]\(dayone-moment:[^)\n]*\)\r?\n/gm;
/** Matches `[label](target)`, and an embedded file, which starts with `!`. */
const LINK_REGEX = /(!?)\[((?:\\.|[^[\]\\\n])*)\]\((?:\\.|\([^()\s]*\)|[^()\\\n])*\)/g;
const MEDIA_LINK_REGEX = /dayone-moment:\/(?:video)?\/([\w-]+)/g;
/** Matches bold, italic, struck and highlighted text, and code. */
const SPAN_REGEX = /(\*{1,3}|~~|==|`)(?<!\\.)(?=\S)(.*?[^\s\\])\1/g;

/** Applied in order. Day One escapes the punctuation that the user typed, so the rest is markup. */
const MARKUP_REPLACEMENTS: [regex: RegExp, replacement: string][] = [
  // Zero-width spaces, and the carriage return of CRLF.
  [/\u200B|\r(?=\n)/g, ''],
  // Code fences, horizontal rules, and the prefixes of headings and quotations.
  [/^(?:```\w*$|[-*_]{3,}$|#{1,6}(?: +|$)|(?:> ?)+)/gm, ''],
  // Twice, because a span can contain another.
  [SPAN_REGEX, '$2'],
  [SPAN_REGEX, '$2'],
  // Underscores mark a span only at the edges of words.
  [/\b(_{1,3})(?<![\\\p{L}].)(?=\S)(.*?[^\s\\])\1\b/gu, '$2'],
  // Escaped ASCII punctuation.
  [/\\([!-/:-@[-`{-~])/g, '$1'],
  // The empty lines around a removed photo.
  [/\n\s*\n/g, '\n\n'],
];

/** Converts the Markdown of an entry to a plain note. Returns undefined when it has no text. */
export function createDayOneNote(markdown: string): NoteText | undefined {
  const unlinkedText = markdown
    .replace(EMBED_LINE_REGEX, '')
    .replace(LINK_REGEX, (_link, embedMark: string, label: string) => (embedMark ? '' : label))
    .trim();
  const plainText = MARKUP_REPLACEMENTS.reduce(
    (text, [regex, replacement]) => text.replace(regex, replacement),
    unlinkedText.slice(0, MAX_CONVERTED_LENGTH),
  );
  const noteText = createNormalizedNote(plainText);
  return noteText && unlinkedText.length > MAX_CONVERTED_LENGTH
    ? { ...noteText, isNoteShortened: true }
    : noteText;
}

/** Lists the identifiers of the photos and videos that `markdown` embeds. */
export function listEmbeddedIdentifiers(markdown: string): string[] {
  return Array.from(markdown.matchAll(MEDIA_LINK_REGEX), ([, identifier = '']) => identifier);
}
