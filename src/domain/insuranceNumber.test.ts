import {
  findInsuranceNumberError,
  normalizeInsuranceNumber,
} from './insuranceNumber';

describe('findInsuranceNumberError', () => {
  it.each(['A123456780', 'K220645122', 'T012345678'])('accepts %s', text => {
    expect(findInsuranceNumberError(text)).toBeNull();
  });

  it.each(['A123456789', 'K220645129'])(
    'reports a check digit error for %s',
    text => {
      expect(findInsuranceNumberError(text)).toBe('checkDigit');
    },
  );

  it('ignores case and spaces', () => {
    expect(findInsuranceNumberError(' a 123 456 780 ')).toBeNull();
  });

  it.each([
    '',
    'A12345678',
    'A1234567800',
    '1123456780',
    'Ä123456780',
    'A12345678O',
  ])('reports a format error for "%s"', text => {
    expect(findInsuranceNumberError(text)).toBe('format');
  });

  it('reports a check digit error for two transposed digits', () => {
    expect(findInsuranceNumberError('A213456780')).toBe('checkDigit');
  });
});

describe('normalizeInsuranceNumber', () => {
  it('removes whitespace and uppercases the letter', () => {
    expect(normalizeInsuranceNumber('k 220\u00a0645 122')).toBe('K220645122');
  });
});
