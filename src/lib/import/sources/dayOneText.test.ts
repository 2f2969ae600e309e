import { isWithinTextLimit, MAX_NOTE_LENGTH } from '@fernday/domain';

import { createDayOneNote } from './dayOneText';

it.each([
  ['# Ferry\n![](dayone-moment://B2)\nStill light\\!', 'Ferry\nStill light!'],
  ['Before\n\n![](dayone-moment://B2)\n\nAfter', 'Before\n\nAfter'],
  [
    '![](dayone-moment:/video/A)![](dayone-moment:/audio/B)![](dayone-moment:/pdfAttachment/C)Gig',
    'Gig',
  ],
  [
    'See [Monday](dayone://view?entryId=A1) and [this](dayone2://view?entryId=B2)',
    'See Monday and this',
  ],
  ['[Mercury](https://example.com/Mercury_(planet))', 'Mercury'],
  [
    '**Bold**, *italic*, _slanted_, ~~struck~~, ==marked== and `code`',
    'Bold, italic, slanted, struck, marked and code',
  ],
  ['**Bold with *italic* inside**', 'Bold with italic inside'],
  ['\\*not italic\\* \\#1 \\[x\\]\\(y\\) C:\\\\temp', '*not italic* #1 [x](y) C:\\temp'],
  [
    '2 * 3 * 4, snake_case_name, имя_моего_файла, #tag',
    '2 * 3 * 4, snake_case_name, имя_моего_файла, #tag',
  ],
  ['> Quote\n\n---\n\n- Milk\n- Tea', 'Quote\n\n- Milk\n- Tea'],
  ['# One\r\n\r\nTwo\rThree', 'One\n\nTwo\nThree'],
  ['\u200B東京\u200B 👨‍👩‍👧‍👦 می\u200Cروم', '東京 👨‍👩‍👧‍👦 می\u200Cروم'],
  ['Half \uD83D', 'Half'],
])('converts %j to %j', (markdown, note) => {
  expect(createDayOneNote(markdown)).toEqual({ note, isNoteShortened: false });
});

it.each(['', ' \n', '![](dayone-moment://B2)\n\u200B', '# '])('finds no note in %j', markdown => {
  expect(createDayOneNote(markdown)).toBeUndefined();
});

it('keeps a note of exactly the maximum length', () => {
  const note = '👨‍👩‍👧‍👦'.repeat(MAX_NOTE_LENGTH);

  expect(createDayOneNote(note)).toEqual({ note, isNoteShortened: false });
});

it.each(['a', '👨‍👩‍👧‍👦', '🇳🇴', 'e\u0301'])('cuts a long run of %s between graphemes', grapheme => {
  expect(createDayOneNote(grapheme.repeat(1_000))).toEqual({
    note: grapheme.repeat(MAX_NOTE_LENGTH),
    isNoteShortened: true,
  });
});

it('cuts very long graphemes to the limit in UTF-16 units', () => {
  const { note } = createDayOneNote(`a${'\u0301'.repeat(39)}`.repeat(120))!;

  expect(note).toHaveLength(4_200);
  expect(isWithinTextLimit(note!, MAX_NOTE_LENGTH)).toBe(true);
});
