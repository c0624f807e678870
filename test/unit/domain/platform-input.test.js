import {inspectorInputSchema, jobInputSchema} from '../../../domain';
import {aJobInput, anInspector} from '../../support/samples';

const parseLicenceExpiry = licenceExpiry =>
  inspectorInputSchema.safeParse(anInspector({licenceExpiry}));

const parseLongitude = warehouseLng =>
  jobInputSchema.safeParse(aJobInput(anInspector(), {warehouseLng}));

test.each([
  '2027-03-09',
  ' 2027/3/9 ',
  '2027.03.09',
  '9 Mar 2027',
  '09-MAR-2027',
  'March 9, 2027',
])('licenceExpiry %j is normalized to 2027-03-09', input => {
  expect(parseLicenceExpiry(input).data.licenceExpiry).toBe('2027-03-09');
});

test.each([
  ['09.03.2027', /ambiguous/],
  ['30 Feb 2027', /real ISO 8601/],
  ['9 Marzo 2027', /real ISO 8601/],
  ['9 Ma 2027', /real ISO 8601/],
])('licenceExpiry %j is rejected with %s', (input, expectedMessage) => {
  expect(parseLicenceExpiry(input).error.issues[0].message).toMatch(
    expectedMessage,
  );
});

test.each([
  ['8.521', 8.521],
  ['8,521', 8.521],
  [' -0.8393 ', -0.8393],
])('warehouseLng %j is parsed as %d', (input, expected) => {
  expect(parseLongitude(input).data.warehouseLng).toBe(expected);
});

test.each(['', null, '0.8393 W', '181'])(
  'warehouseLng %j is rejected',
  input => {
    expect(parseLongitude(input).error.issues[0].path).toEqual([
      'warehouseLng',
    ]);
  },
);
