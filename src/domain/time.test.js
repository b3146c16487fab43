import * as fc from 'fast-check';

import { addMinutesToTime, isValidTime } from './time';
import { parseTimeInput, parseTimeRangeInput } from './timeInput';

describe('parseTimeInput', () => {
  test.each([
    ['8', '08:00'],
    ['13', '13:00'],
    ['830', '08:30'],
    ['0830', '08:30'],
    ['1330', '13:30'],
    ['8.30', '08:30'],
    ['8,30', '08:30'],
    ['8 30', '08:30'],
    ['8h30', '08:30'],
    ['8.', '08:00'],
    [' 08 : 30 ', '08:30'],
    ['08:30:00', '08:30'],
    ['08.30 WIB', '08:30'],
    ['０８：３０', '08:30'],
    ['2:30 pm', '14:30'],
    ['2:30\u202fP.M.', '14:30'],
    ['2pm', '14:00'],
    ['14:30 pm', '14:30'],
    ['12 am', '00:00'],
    ['12:15 pm', '12:15'],
    ['24:00', '24:00'],
    ['pukul 08.00', '08:00'],
    ['jam 2 siang', '14:00'],
    ['11 siang', '11:00'],
    ['٠٨:٣٠', '08:30'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTimeInput(text)).toBe(expectedTime);
  });

  test.each(['', '25', '24:01', '8:60', '8.5', '8:3', '13 am', '-8', '12345', 'noon'])(
    'refuses %j',
    (text) => {
      expect(parseTimeInput(text)).toBeNull();
    },
  );

  test('returns null or a stored time that parses to itself', () => {
    const typedText = fc.string({ unit: fc.constantFrom(...'0123456789:. apm'), maxLength: 7 });
    fc.assert(
      fc.property(typedText, (text) => {
        const time = parseTimeInput(text);
        expect(time === null || (isValidTime(time) && parseTimeInput(time) === time)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test.each([
  ['22:00', '0', '24:00'],
  ['', '00:00', '24:00'],
  ['00:00', '00:00', '00:00'],
])('parseTimeRangeInput stores %j to %j with the end %s', (startTime, endTime, expectedEnd) => {
  expect(parseTimeRangeInput({ startTime, endTime }).endTime).toBe(expectedEnd);
});

test.each([
  ['1.30', '3', '13:30', '15:00'],
  ['2', '4pm', '14:00', '16:00'],
  ['7', '9 pm', '19:00', '21:00'],
  ['7-9 malam', '', '19:00', '21:00'],
  ['8-4pm', '', '08:00', '16:00'],
  ['4-5am', '', '04:00', '05:00'],
  ['10', '12 am', '22:00', '24:00'],
  ['11', '1', '11:00', '13:00'],
  ['16', '6.30', '16:00', '18:30'],
  ['01.30', '03.00', '01:30', '03:00'],
  ['0', '3', '00:00', '03:00'],
  ['10', '9', '10:00', '09:00'],
  ['19', '6', '19:00', '06:00'],
  ['08.00-10.00', '', '08:00', '10:00'],
  ['Pukul 08.00 s.d. 10.00 WIB', '09:00', '08:00', '10:00'],
  ['11 to 1', '', '11:00', '13:00'],
])('parseTimeRangeInput reads %j and %j as %s to %s', (startText, endText, startTime, endTime) => {
  expect(parseTimeRangeInput({ startTime: startText, endTime: endText })).toEqual({
    startTime,
    endTime,
  });
});

test('addMinutesToTime stops at midnight', () => {
  expect(addMinutesToTime('08:45', 30)).toBe('09:15');
  expect(addMinutesToTime('23:00', 120)).toBe('24:00');
});
