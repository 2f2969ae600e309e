import { isFilterActive, markMatches, searchEntries } from './search';
import { buildEntry } from './testing/buildEntry';

function isNoteFound(note: string | null, query: string): boolean {
  return searchEntries([buildEntry({ note })], { query, moods: [] }).length > 0;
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
    ['Paid 5.00 (cash)', '(cash)'],
  ])('finds %j with the query %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(true);
  });

  it.each([
    ['First walk by the river', 'walk beach'],
    ['Anything', '.*'],
    ['강', '가'],
    ['がき', 'か'],
    [null, 'null'],
  ])('does not find %j with the query %j', (note, query) => {
    expect(isNoteFound(note, query)).toBe(false);
  });

  describe('with moods', () => {
    const calmRain = buildEntry({ mood: 'calm', note: 'Rain' });
    const sadRain = buildEntry({ mood: 'sad', note: 'Rain again' });
    const calmSun = buildEntry({ mood: 'calm', note: 'Sun' });
    const entries = [calmRain, sadRain, calmSun, buildEntry()];

    it('returns the entries with any selected mood', () => {
      expect(searchEntries(entries, { query: '', moods: ['calm', 'sad'] })).toEqual([
        calmRain,
        sadRain,
        calmSun,
      ]);
    });

    it('requires both the mood and the query to match', () => {
      expect(searchEntries(entries, { query: 'rain', moods: ['calm'] })).toEqual([calmRain]);
    });

    it('returns every entry for an empty filter', () => {
      expect(searchEntries(entries, { query: '', moods: [] })).toHaveLength(4);
    });
  });
});

describe('isFilterActive', () => {
  it('is false for a query of only whitespace', () => {
    expect(isFilterActive({ query: '  ', moods: [] })).toBe(false);
  });

  it('is true for a mood without a query', () => {
    expect(isFilterActive({ query: '', moods: ['calm'] })).toBe(true);
  });
});

describe('markMatches', () => {
  it.each([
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
