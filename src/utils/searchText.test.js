import { parseSearchTerms } from './searchText';

test('parseSearchTerms folds case, accents and typographic quotes', () => {
  expect(parseSearchTerms('  NGUYỄN Đức  Jum’at Straße İzin ')).toEqual([
    'nguyen',
    'duc',
    "jum'at",
    'strasse',
    'izin',
  ]);
});
