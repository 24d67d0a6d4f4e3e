import { buildZoneNames, findRangeError } from './zoneNames.js';

test.each([
  ['Room', '101', '103', ['Room 101', 'Room 102', 'Room 103']],
  [' Room ', ' 9', '10 ', ['Room 9', 'Room 10']],
  ['Suite', '09', '10', ['Suite 09', 'Suite 10']],
  ['', '7', '7', ['7']],
])('"%s" from "%s" to "%s" gives %j', (prefix, firstNumber, lastNumber, expectedNames) => {
  expect(buildZoneNames({ prefix, firstNumber, lastNumber })).toEqual(expectedNames);
});

test.each([
  ['', '130', 'notNumber'],
  ['1,5', '130', 'notNumber'],
  ['130', '101', 'descending'],
  ['1', '201', 'tooMany'],
  ['1', '200', null],
])('the range from "%s" to "%s" has the error %s', (firstNumber, lastNumber, expectedError) => {
  expect(findRangeError({ firstNumber, lastNumber })).toBe(expectedError);
});
