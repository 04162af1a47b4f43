import { buildCrystal } from '@/test/support/crystalFactory';
import { formatSignDates, getZodiacSign, listBirthstones, listSignCrystals } from '@/utils/zodiac';

const getNames = (crystals) => crystals.map(({ name }) => name);

describe('getZodiacSign', () => {
  describe.each([1999, 2000])('in %i', (year) => {
    it.each([
      ['aries', '03-21', '04-19'],
      ['taurus', '04-20', '05-20'],
      ['gemini', '05-21', '06-20'],
      ['cancer', '06-21', '07-22'],
      ['leo', '07-23', '08-22'],
      ['virgo', '08-23', '09-22'],
      ['libra', '09-23', '10-22'],
      ['scorpio', '10-23', '11-21'],
      ['sagittarius', '11-22', '12-21'],
      ['capricorn', '12-22', '01-19'],
      ['aquarius', '01-20', '02-18'],
      ['pisces', '02-19', '03-20'],
    ])('returns %s on its cusps, %s and %s', (expectedSign, firstDay, lastDay) => {
      expect(getZodiacSign(`${year}-${firstDay}`)).toBe(expectedSign);
      expect(getZodiacSign(`${year}-${lastDay}`)).toBe(expectedSign);
    });
  });

  it.each(['1999-12-31', '2000-01-01'])('returns capricorn at the new year, on %s', (birthDate) => {
    expect(getZodiacSign(birthDate)).toBe('capricorn');
  });

  it('returns pisces on a leap day', () => {
    expect(getZodiacSign('2000-02-29')).toBe('pisces');
  });
});

it.each([
  ['leo', '23 July – 22 August'],
  ['capricorn', '22 December – 19 January'],
  ['pisces', '19 February – 20 March'],
])('formats the dates of %s', (sign, expectedText) => {
  expect(formatSignDates(sign)).toBe(expectedText);
});

describe('listSignCrystals', () => {
  it('omits the crystals of other signs', () => {
    const crystals = [
      buildCrystal({ name: 'Amber', zodiac: ['leo', 'aquarius'] }),
      buildCrystal({ name: 'Amethyst', zodiac: ['pisces'] }),
    ];

    expect(getNames(listSignCrystals(crystals, 'leo'))).toEqual(['Amber']);
  });

  it('puts widely sold crystals first', () => {
    const crystals = [
      buildCrystal({ name: 'Heliodor', zodiac: ['leo'], popularityTier: 3 }),
      buildCrystal({ name: 'Sunstone', zodiac: ['leo'], popularityTier: 1 }),
    ];

    expect(getNames(listSignCrystals(crystals, 'leo'))).toEqual(['Sunstone', 'Heliodor']);
  });
});

describe('listBirthstones', () => {
  const crystals = [
    buildCrystal({ name: 'Carnelian', birthMonths: [7], popularityTier: 1 }),
    buildCrystal({ name: 'Peridot', birthMonths: [8] }),
    buildCrystal({ name: 'Ruby', birthMonths: [7], popularityTier: 2 }),
  ];

  it.each(['1990-08-01', '1990-08-31'])('uses the month of %s', (birthDate) => {
    expect(getNames(listBirthstones(crystals, birthDate))).toEqual(['Peridot']);
  });

  it('puts the principal birthstone before a more widely sold alternative', () => {
    expect(getNames(listBirthstones(crystals, '1990-07-15'))).toEqual(['Ruby', 'Carnelian']);
  });
});
