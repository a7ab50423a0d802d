import { typeDigits } from '../../test/factories/reading';
import { reduceReadingDraft } from './readingDraft';

describe('reduceReadingDraft', () => {
  it.each([
    ['1288264', { sys: '128', dia: '82', pulse: '64' }],
    ['9560102', { sys: '95', dia: '60', pulse: '102' }],
    ['18511272', { sys: '185', dia: '112', pulse: '72' }],
    ['270', { sys: '270', dia: '', pulse: '' }],
  ])('distributes the digits %s over the fields', (digits, expected) => {
    expect(typeDigits(digits).digits).toEqual(expected);
  });

  it('ignores a leading zero', () => {
    expect(typeDigits('012').digits.sys).toBe('12');
  });

  it('ignores a digit after a complete pulse', () => {
    expect(typeDigits('12882645').digits.pulse).toBe('64');
  });

  it('replaces the value of a field that receives focus', () => {
    const draft = reduceReadingDraft(typeDigits('1288264'), {
      type: 'fieldFocused',
      field: 'dia',
    });
    expect(typeDigits('79', draft).digits).toEqual({
      sys: '128',
      dia: '79',
      pulse: '64',
    });
  });

  it('deletes from the previous field when the focused field is empty', () => {
    expect(
      reduceReadingDraft(typeDigits('128'), { type: 'deletePressed' }),
    ).toMatchObject({ digits: { sys: '12' }, focusedField: 'sys' });
  });

  it('swaps systolic and diastolic', () => {
    expect(
      reduceReadingDraft(typeDigits('8212864'), { type: 'valuesSwapped' })
        .digits,
    ).toEqual({ sys: '128', dia: '82', pulse: '64' });
  });
});
