import {figure, parseReading} from '../../../domain';
import {fc, forAll} from '../support/seeded';

describe('a keypad with only a comma, or only a point, reads the same', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['10,000', 10000],
    ['10 000', 10000],
    ['10\u202f000', 10000],
    ['10,170.3', 10170.3],
    ['10 170,3', 10170.3],
    ['10.170,3', 10170.3],
    ['1,000,000', 1e6],
    [' 13 % ', 13],
    ['50KG', 50],
    ['4 ppb', 4],
    ['13.', 13],
    [',5', 0.5],
    ['0', 0],
    ['007', 7],
    ['0,05', 0.05],
  ])('%j is %d', (text, value) => {
    expect(parseReading(text)).toEqual({value});
  });

  test.each(
    [
      ['1.000'],
      ['0,050'],
      ['12.345'],
      ['4,500', '%'],
      ['4,500', 'ppb'],
      ['4,500%'],
      ['4,500 ppb'],
    ].map(([text, unit]) => ({text, unit})),
  )('$text is ambiguous (unit: $unit)', ({text, unit}) => {
    expect(parseReading(text, unit).error).toMatch(/ambiguous/);
  });

  test.each(
    [
      ['', /Enter a number/],
      ['  ', /Enter a number/],
      ['kg', /Enter a number/],
      ['.', /Enter a number/],
      ['-5', /negative/],
      ['1.2345', /two decimals/],
      ['1234,567', /two decimals/],
      ['1e3', /one number/],
      ['12 5', /one number/],
      ['1,00,000', /one number/],
      ['1.2.3', /one number/],
      ['0x10', /one number/],
      ['12-14', /one number/],
      ['9'.repeat(20), /too large/],
      ['9'.repeat(1e6), /too long/],
    ].map(([text, cause]) => ({text, cause, shown: text.slice(0, 20)})),
  )('$shown is refused with its cause', ({text, cause}) => {
    expect(parseReading(text).error).toMatch(cause);
  });

  test('any figure reads back exactly, in every usual spelling', () => {
    forAll(fc.integer({min: 0, max: 1_500_000_000}), hundredths => {
      const value = hundredths / 100;
      const english = figure(value);
      const spellings = [
        String(value),
        String(value).replace('.', ','),
        english,
        english.replace(/,/g, ' ').replace('.', ','),
      ];
      expect(spellings.map(text => parseReading(text).value)).toEqual([
        value,
        value,
        value,
        value,
      ]);
    });
  });

  test('whatever is typed, a value keeps every digit of it', () => {
    forAll(
      fc.string({unit: fc.constantFrom(...'0123456789., -'), maxLength: 9}),
      text => {
        const {value, error} = parseReading(text);
        const significant = digits =>
          digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
        expect(
          error !== undefined ||
            significant(String(value)) === significant(text),
        ).toBe(true);
      },
    );
  });
});
