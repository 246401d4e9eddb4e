import {
  addCalendarDays,
  computeWeekWages,
  findMealViolation,
  splitOvertime,
} from '@wirehand/core';
import { expect, it } from 'vitest';

function createWork(dayIndex, hours, wageCents) {
  return { workDate: addCalendarDays('2027-01-04', dayIndex), paidMinutes: hours * 60, wageCents };
}

it.each([
  [[10, 8, 8, 8, 8, 0, 0], 40, 2, 0],
  [[7, 7, 7, 7, 7, 7, 0], 40, 2, 0],
  [[4, 4, 4, 4, 4, 4, 4], 24, 4, 0],
  [[8, 4, 8, 12, 8, 0, 0], 36, 4, 0],
  [[8, 8, 8, 8, 8, 8, 8], 40, 16, 0],
  [[10, 10, 10, 10, 0, 0, 0], 32, 8, 0],
  [[13, 0, 0, 0, 0, 0, 0], 8, 4, 1],
  [[1, 1, 1, 1, 1, 1, 10], 6, 8, 2],
])(
  'splits daily hours %j into %i regular, %i overtime and %i double-time',
  (dailyHours, regular, overtime, doubleTime) => {
    expect(splitOvertime(dailyHours.map((hours) => hours * 60))).toEqual({
      regular: regular * 60,
      overtime: overtime * 60,
      doubleTime: doubleTime * 60,
    });
  },
);

it('pays exact minutes, with overtime on the two past 8 hours', () => {
  expect(
    computeWeekWages([{ workDate: '2027-01-05', paidMinutes: 482, wageCents: 2000 }]).wagesCents,
  ).toBe(16_100);
});

it('pays premiums at the weighted average wage', () => {
  const cards = [0, 1, 2, 3, 4].flatMap((dayIndex) => [
    createWork(dayIndex, 5, 1000),
    createWork(dayIndex, 5, 1200),
  ]);

  expect(computeWeekWages(cards)).toMatchObject({ averageWageCents: 1100, wagesCents: 60_500 });
});

it.each([
  [[[0, 300]], null],
  [[[0, 301]], 'first_missing'],
  [
    [
      [0, 300],
      [330, 510],
    ],
    null,
  ],
  [
    [
      [0, 301],
      [331, 510],
    ],
    'first_late',
  ],
  [
    [
      [0, 240],
      [269, 510],
    ],
    'first_missing',
  ],
  [
    [
      [0, 240],
      [270, 640],
    ],
    'second_missing',
  ],
])('judges the meal periods between %j as %s', (intervals, expectedViolation) => {
  expect(findMealViolation(intervals.map(([start, end]) => ({ start, end })))).toBe(
    expectedViolation,
  );
});
