import { typeDigits } from '../../test/factories/reading';
import { findReadingError, parseReadingDraft } from './readingValidation';

describe('findReadingError', () => {
  it.each(['', '1', '1288', '1281', '128826', '6030', '260160220'])(
    'reports no error after the digits "%s"',
    digits => {
      expect(findReadingError(typeDigits(digits))).toBeNull();
    },
  );

  it.each(['8090', '95170'])('offers a swap after the digits %s', digits => {
    expect(findReadingError(typeDigits(digits))).toEqual({
      type: 'systolicNotHigher',
      canSwap: true,
    });
  });

  it('offers no swap for equal values', () => {
    expect(findReadingError(typeDigits('9090'))).toEqual({
      type: 'systolicNotHigher',
      canSwap: false,
    });
  });

  it.each([
    ['59', 'sys'],
    ['261', 'sys'],
    ['270150', 'sys'],
    ['200161', 'dia'],
    ['12882221', 'pulse'],
  ])('reports the digits %s as out of range in %s', (digits, field) => {
    expect(findReadingError(typeDigits(digits))).toEqual({
      type: 'outOfRange',
      field,
    });
  });

  it('reports an empty field after submission', () => {
    expect(
      findReadingError({ ...typeDigits('12882'), isSubmitted: true }),
    ).toEqual({ type: 'missing', field: 'pulse' });
  });
});

describe('parseReadingDraft', () => {
  it('returns the values with a trimmed note', () => {
    expect(
      parseReadingDraft({ ...typeDigits('1288264'), note: ' Tired ' }),
    ).toEqual({ sys: 128, dia: 82, pulse: 64, arm: 'left', note: 'Tired' });
  });

  it.each(['12882', '1288229', '809072'])('rejects the digits %s', digits => {
    expect(parseReadingDraft(typeDigits(digits))).toBeNull();
  });
});
