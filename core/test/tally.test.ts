import {
  computeCardHours,
  PUNCH_KINDS,
  roundToQuarterHour,
  sumBy,
  tallyPunches,
  toInstant,
} from '@wirehand/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const AFTER_ALL_DEADLINES = '2027-12-31T00:00:00Z';
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

function createPunches(...entries) {
  return entries.map((entry) => {
    const [kind, date, time] = entry.split(' ');
    return { kind, at: toInstant(`2027-${date}`, time).toISOString() };
  });
}

describe('tallyPunches', () => {
  it.each([
    ['15:20', 470, 465],
    ['15:32', 482, 480],
    ['15:37', 487, 480],
    ['15:38', 488, 495],
  ])(
    'counts 07:00 to %s with a 30-minute break as %i exact and %i billed minutes',
    (clockOut, exactMinutes, minutesWorked) => {
      const punches = createPunches(
        'in 01-05 07:00',
        'break_start 01-05 12:00',
        'break_end 01-05 12:30',
        `out 01-05 ${clockOut}`,
      );

      expect(tallyPunches(punches, AFTER_ALL_DEADLINES)).toMatchObject([
        { state: 'complete', exactMinutes, minutesWorked, breakMinutes: 30 },
      ]);
    },
  );

  it.each([
    [
      'elapsed time across the start of daylight saving',
      ['in 03-14 00:00', 'out 03-14 08:00'],
      [{ minutesWorked: 420 }],
    ],
    [
      'the site date instead of the UTC date',
      ['in 01-10 17:00', 'out 01-10 21:00'],
      [{ workDate: '2027-01-10' }],
    ],
    [
      'one day for a stint past midnight',
      ['in 01-10 15:00', 'out 01-11 00:30'],
      [{ workDate: '2027-01-10', minutesWorked: 570 }],
    ],
    [
      'one day for a clock-in within two hours of a clock-out',
      ['in 01-10 20:00', 'out 01-10 23:30', 'in 01-11 01:00', 'out 01-11 02:00'],
      [{ minutesWorked: 270 }],
    ],
    [
      'one rounding for two stints',
      ['in 01-05 07:00', 'out 01-05 11:08', 'in 01-05 11:38', 'out 01-05 15:46'],
      [{ exactMinutes: 496, minutesWorked: 495 }],
    ],
    [
      'the first of two punches within two minutes',
      ['in 01-05 07:00', 'in 01-05 07:02', 'out 01-05 08:00'],
      [{ exactMinutes: 60 }],
    ],
    [
      'a broken day that leaves the next day intact',
      ['in 01-04 07:00', 'in 01-05 07:00', 'out 01-05 15:00'],
      [{ state: 'broken', minutesWorked: 0 }, { minutesWorked: 480 }],
    ],
    [
      'no hours for a 32-hour stint',
      ['in 01-04 07:00', 'out 01-05 15:00'],
      [{ state: 'broken', minutesWorked: 0 }],
    ],
    [
      'no hours for an unended break',
      ['in 01-05 07:00', 'break_start 01-05 12:00', 'out 01-05 15:00'],
      [{ problem: 'unended_break', minutesWorked: 0 }],
    ],
  ])('returns %s', (_description, entries, expectedDays) => {
    expect(tallyPunches(createPunches(...entries), AFTER_ALL_DEADLINES)).toMatchObject(
      expectedDays,
    );
  });

  it('pays breaks under 30 minutes without billing them', () => {
    const breaks = [
      ['09:00', '09:10'],
      ['11:30', '12:00'],
      ['14:00', '14:10'],
    ].flatMap(([start, end]) => [`break_start 01-05 ${start}`, `break_end 01-05 ${end}`]);

    const days = tallyPunches(
      createPunches('in 01-05 07:00', ...breaks, 'out 01-05 15:30'),
      AFTER_ALL_DEADLINES,
    );

    expect(days).toMatchObject([{ minutesWorked: 465, paidMinutes: 480 }]);
  });

  it.each([
    ['22:59', 'on_clock'],
    ['23:00', 'broken'],
  ])('reports a 07:00 clock-in at %s as %s', (time, state) => {
    expect(
      tallyPunches(createPunches('in 01-05 07:00'), toInstant('2027-01-05', time).toISOString()),
    ).toMatchObject([{ state }]);
  });
});

describe('properties of a tally', () => {
  const toPunch = (kind, minute) => ({
    kind,
    at: addMinutes(toInstant('2027-03-13', '00:00'), minute).toISOString(),
  });
  const arbitraryMinute = fc.integer({ min: 0, max: 3 * 24 * 60 });
  const arbitraryStint = fc
    .tuple(arbitraryMinute, fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 60 }))
    .map(([start, half, breakLength]) => [
      toPunch('in', start),
      toPunch('break_start', start + half),
      toPunch('break_end', start + half + breakLength),
      toPunch('out', start + 2 * half + breakLength),
    ]);
  const arbitraryStrayPunch = fc
    .tuple(fc.constantFrom(...PUNCH_KINDS), arbitraryMinute)
    .map(([kind, minute]) => [toPunch(kind, minute)]);
  const arbitraryPunches = fc
    .array(fc.oneof(arbitraryStint, arbitraryStint, arbitraryStrayPunch), { maxLength: 5 })
    .map((groups) => groups.flat());
  const tallyWithoutPunches = (punches) =>
    tallyPunches(punches, AFTER_ALL_DEADLINES).map((day) => ({ ...day, punches: [] }));

  it('ignores the order and repetition of punches', () => {
    const arbitraryPair = arbitraryPunches.chain((punches) =>
      fc.tuple(
        fc.constant(punches),
        fc.shuffledSubarray([...punches, ...punches], { minLength: 2 * punches.length }),
      ),
    );

    fc.assert(
      fc.property(arbitraryPair, ([punches, shuffledPunches]) => {
        expect(tallyWithoutPunches(shuffledPunches)).toEqual(tallyWithoutPunches(punches));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never yields negative minutes', () => {
    fc.assert(
      fc.property(arbitraryPunches, (punches) => {
        const minuteCounts = tallyWithoutPunches(punches).flatMap((day) => [
          day.exactMinutes,
          day.breakMinutes,
          day.minutesWorked,
          day.paidMinutes,
        ]);
        expect(Math.min(...minuteCounts)).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("bills each minute once across a day's overlapping cards", () => {
    const arbitraryInterval = fc
      .tuple(fc.nat(600), fc.integer({ min: 1, max: 400 }))
      .map(([start, length]) => ({ start, end: start + length }));

    fc.assert(
      fc.property(fc.array(arbitraryInterval, { maxLength: 6 }), (stints) => {
        const cards = [];
        for (const stint of stints)
          cards.push(
            computeCardHours(
              { stints: [stint], breaks: [] },
              { claimedStints: cards.flatMap((card) => card.stints), sameDayCards: cards },
            ),
          );
        const distinctMinutes = new Set(
          stints.flatMap(({ start, end }) =>
            Array.from({ length: end - start }, (_value, index) => start + index),
          ),
        );

        expect(sumBy(cards, (card) => card.minutesWorked)).toBe(
          roundToQuarterHour(distinctMinutes.size),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
