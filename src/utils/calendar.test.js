import { addToIsoDate, getMonthWeeks } from './calendar';

describe('getMonthWeeks', () => {
  it('puts Saturday in the first column', () => {
    expect(getMonthWeeks('2027-05-20')[0][0]).toBe('2027-05-01');
  });

  it('leaves six cells empty before a month that starts on Friday', () => {
    expect(getMonthWeeks('2027-01-09')[0]).toEqual([...Array(6).fill(null), '2027-01-01']);
  });

  it('keeps six rows for a month of exactly four weeks', () => {
    expect(getMonthWeeks('2025-02-01')).toHaveLength(6);
  });

  it.each([
    ['2027-01', 31],
    ['2027-02', 28],
    ['2028-02', 29],
    ['2027-04', 30],
    ['2027-10', 31],
  ])('lists each day of %s once, in order', (month, dayCount) => {
    const expectedDates = Array.from(
      { length: dayCount },
      (_value, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
    );

    expect(getMonthWeeks(`${month}-15`).flat().filter(Boolean)).toEqual(expectedDates);
  });
});

describe('addToIsoDate', () => {
  it('does not skip February when a month is added to 31 January', () => {
    expect(addToIsoDate('2027-01-31', 1, 'month')).toBe('2027-02-28');
  });
});
