import {
  checkStart,
  DAY,
  dueGroup,
  HOUR,
  isFixFresh,
  isLicenceValid,
  licenceStanding,
  metresBetween,
  reviseSighting,
  searchable,
  searchFor,
  trustedTime,
} from '../../../domain';

describe('at 00:30 in Lagos on 10 March', () => {
  const now = new Date('2027-03-10T00:30:00+01:00');

  test('a job due at 09:00 is due today in Lagos, and tomorrow in Accra', () => {
    const dueAt = '2027-03-10T09:00:00+01:00';
    expect(
      [undefined, 'Africa/Lagos', 'Africa/Accra'].map(timeZone =>
        dueGroup({dueAt, timeZone}, now),
      ),
    ).toEqual(['today', 'today', 'upcoming']);
  });

  test('a licence dated the 9th has expired', () => {
    expect([
      isLicenceValid('2027-03-09', now),
      isLicenceValid('2027-03-10', now),
    ]).toEqual([false, true]);
  });
});

test('a licence holds to the last instant of its day, and warns from 30 days before', () => {
  const at = time => licenceStanding('2027-03-09', new Date(time)).status;
  expect(
    [
      '2027-02-06T22:59:59Z',
      '2027-02-06T23:00:00Z',
      '2027-03-09T22:59:59.999Z',
      '2027-03-09T23:00:00Z',
    ].map(at),
  ).toEqual(['valid', 'expiring', 'expiring', 'expired']);
});

test('a job is overdue only once its time has passed', () => {
  const dueAt = '2027-03-10T09:00:00.000Z';
  expect(
    [0, 1].map(ms => dueGroup({dueAt}, new Date(Date.parse(dueAt) + ms))),
  ).toEqual(['today', 'overdue']);
});

describe('the phone’s clock, two hours after the server was last seen', () => {
  const serverMs = Date.parse('2027-03-10T08:00:00Z');
  const truth = serverMs + 2 * HOUR;

  test.each([
    ['three days slow', 3 * DAY, truth - 3 * DAY, 0, truth],
    ['a year fast', -365 * DAY, truth + 365 * DAY, 0, truth],
    ['reset to 1970', 0, 0, 0, serverMs],
    ['put right from 1970 while closed', serverMs, truth, 0, truth],
    ['put right from a year fast', -365 * DAY, truth, 0, truth],
    ['put right from three days slow', 3 * DAY, truth, 3 * DAY, truth],
  ])('%s', (_, offsetMs, phoneMs, jumpMs, expected) => {
    expect(
      trustedTime(
        reviseSighting({serverMs, offsetMs}, phoneMs, jumpMs),
        phoneMs,
      ),
    ).toBe(expected);
  });
});

describe('starting', () => {
  const warehouse = {lat: 12.09, lng: 8.43};
  const north = (metres, accuracyM) =>
    checkStart({lat: 12.09 + metres / 111_195, lng: 8.43, accuracyM}, warehouse)
      .verdict;

  test('a quarter of the equator is 10,008 km', () => {
    expect(
      Math.round(metresBetween({lat: 0, lng: 0}, {lat: 0, lng: 90}) / 1000),
    ).toBe(10008);
  });

  test('500 m and an accuracy of 100 m are both inclusive', () => {
    expect([
      north(500, 100),
      north(501, 100),
      north(0, 100.1),
      north(2000, 900),
    ]).toEqual(['near', 'far', 'weak', 'weak']);
  });

  test('a fix is fresh by either clock, and a three-hour-old one by neither', () => {
    const now = Date.now();
    expect([
      isFixFresh({at: now}, now, 0),
      isFixFresh({at: 5}, now, 0),
      isFixFresh({at: now - 3 * HOUR}, now, now),
    ]).toEqual([true, true, false]);
  });
});

test.each([
  ['oyo', 'Ọ̀yọ́', true],
  ['danbatta', 'Ɗanbatta', true],
  [' KARAYE  sesame', 'Sesame of Ƙaraye', true],
  ['yan', '’Yan Ƴanci', true],
  ['(.*', 'Kano', false],
])('searching %j in %j finds it: %s', (query, text, found) => {
  expect(searchFor(query)(searchable(text))).toBe(found);
});
