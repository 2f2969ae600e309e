import { createPlace } from '@fernday/domain';

import { buildEntry } from '@/lib/calendar/testing/buildEntry';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import {
  EMPTY_SEARCH_FILTER,
  isFilterActive,
  searchEntries,
  type SearchFilter,
} from './searchEntries';
import { markMatches } from './textMatching';

const BEACH = createPlace({ lat: 54.18, lon: 12.08 });
const NAMES = {
  personNames: new Map([['tomas', 'Tomás Silva']]),
  placeNames: new Map([[BEACH.label, 'Ocean Beach']]),
};

function findEntries(entries: JournalEntry[], filter: Partial<SearchFilter>) {
  return searchEntries(entries, { ...EMPTY_SEARCH_FILTER, ...filter }, NAMES);
}

function isNoteFound(note: string | null, query: string): boolean {
  return findEntries([buildEntry({ note })], { query }).length > 0;
}

describe('searchEntries', () => {
  it.each([
    ['Coffee at the CAFÉ', 'cafe'],
    ['Coffee at the cafe', 'Café'],
    ['Cafe\u0301 with Jo', 'café'],
    ['Tromsø to Łódź', 'tromso lodz'],
    ['Große Straße', 'STRASSE'],
    ['İstanbul, Kadıköy', 'istanbul kadikoy'],
    ['Phở in Đà Nẵng', 'pho da nang'],
    ['Θάλασσα', 'ΘΑΛΑΣ'],
    ['Mum’s birthday', "mum's"],
    ["Mum's birthday", 'mums'],
    ['First walk\nby the river', '  river   walk '],
    ['東京でラーメン', 'ﾗｰﾒﾝ'],
    ['Home \u2764', '\u2764\uFE0F'],
    ['Paid 5.00 (cash)', 'cash'],
    ['مَدْرَسَة', 'مدرسة'],
    ['שלום', 'שָׁלוֹם'],
    ['miso soup', 'miso,'],
    ['ice cream', 'ice-cream'],
    ['ice-cream', 'cream'],
    ['ice-cream', 'icecream'],
    ['An email', 'e-mail'],
    ['L’été', 'ete'],
    ['green tea', 'tea'],
    ['東京タワー', 'タワー'],
    ['東京tower', 'tower'],
    ['ไปทะเล', 'ทะเล'],
    ['Sunny🌻garden', '🌻 garden'],
  ])('finds %j with the query %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(true);
  });

  it.each([
    ['First walk by the river', 'walk beach'],
    ['instead', 'tea'],
    ['Привет', 'вет'],
    ['Mum sings', 'mum’s'],
    ['कुल', 'कल'],
    ['Anything', 'a.*g'],
    ['강', '가'],
    ['がき', 'か'],
    [null, 'null'],
  ])('does not find %j with the query %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(false);
  });

  describe('by details', () => {
    const beachVideo = buildEntry({
      localDate: '2025-08-03',
      mediaType: 'video',
      mood: 'happy',
      place: BEACH,
      taggedUserIds: ['tomas'],
    });
    const entries = [beachVideo, buildEntry({ localDate: '2026-03-08', mediaType: 'photo' })];

    it.each<Partial<SearchFilter>>([
      { query: 'happy' },
      { query: 'tomas' },
      { query: 'ocean be' },
      { query: 'August' },
      { query: 'aug 2025' },
      { query: 'video' },
      { query: 'videos silva' },
      { mediaTypes: ['video'] },
      { userIds: ['tomas'] },
      { placeNames: ['Ocean Beach'] },
      { years: ['2025'] },
    ])('finds one entry with %j', filter => {
      expect(findEntries(entries, filter)).toEqual([beachVideo]);
    });

    it('requires the month and the year to match the same entry', () => {
      expect(findEntries(entries, { query: 'august 2026' })).toEqual([]);
    });

    it('does not match the start of a media type', () => {
      expect(findEntries(entries, { query: 'pho' })).toEqual([]);
    });
  });

  describe('with moods', () => {
    const calmRain = buildEntry({ mood: 'calm', note: 'Rain' });
    const sadRain = buildEntry({ mood: 'sad', note: 'Rain again' });
    const calmSun = buildEntry({ mood: 'calm', note: 'Sun' });
    const entries = [calmRain, sadRain, calmSun, buildEntry()];

    it('returns the entries with any selected mood', () => {
      expect(findEntries(entries, { moods: ['calm', 'sad'] })).toEqual([
        calmRain,
        sadRain,
        calmSun,
      ]);
    });

    it('requires both the mood and the query to match', () => {
      expect(findEntries(entries, { query: 'rain', moods: ['calm'] })).toEqual([calmRain]);
    });

    it('returns every entry for an empty filter', () => {
      expect(findEntries(entries, {})).toHaveLength(4);
    });
  });
});

describe('isFilterActive', () => {
  it('is false for a query of only whitespace and punctuation', () => {
    expect(isFilterActive({ ...EMPTY_SEARCH_FILTER, query: ' ?! ' })).toBe(false);
  });

  it('is true for a mood without a query', () => {
    expect(isFilterActive({ ...EMPTY_SEARCH_FILTER, moods: ['calm'] })).toBe(true);
  });
});

describe('markMatches', () => {
  it.each([
    ['Green tea instead', 'tea', ['tea']],
    ['Two cafés by the river', 'cafe RIV', ['cafés', 'river']],
    ['Misty morning, sunny evening!', 'morning evening', ['morning', 'evening']],
    ['Misty morning, 5.30 start', 'morning, 5.30', ['morning', '5.30']],
  ])('marks the words of %j that match %j', (note, query, expectedWords) => {
    const parts = markMatches(note, query);

    expect(parts.filter(part => part.isMatch).map(part => part.text)).toEqual(expectedWords);
  });

  it('preserves the text of the note', () => {
    const note = 'Two  cafés,\nby the river 👨‍👩‍👧‍👦';

    expect(
      markMatches(note, 'cafe')
        .map(part => part.text)
        .join(''),
    ).toBe(note);
  });
});
