import { listSearchWords, parseSearchTerms } from './searchText';

test('listSearchWords folds case and accents, and removes punctuation', () => {
  expect(listSearchWords('  NGUYỄN Đức  Jum’at Straße İzin ')).toEqual([
    'nguyen',
    'duc',
    'jumat',
    'strasse',
    'izin',
  ]);
});

test('parseSearchTerms splits at punctuation outside numbers', () => {
  expect(parseSearchTerms('"budget-meeting" 14.30.')).toEqual(['budget', 'meeting', '1430']);
});
