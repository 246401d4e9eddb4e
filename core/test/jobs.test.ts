import {
  estimateJobCost,
  findJobErrors,
  getCertificatesValidThrough,
  getEarliestJobStart,
  jobFieldsSchema,
  resolveWorkDays,
  toInstant,
} from '@wirehand/core';
import { describe, expect, it } from 'vitest';

const JOB = jobFieldsSchema.parse({
  title: 'Rough-in',
  address: '1 Main St',
  details: 'Pull wire.',
  lat: 37.77,
  lng: -122.41,
  startDate: '2027-01-11',
  endDate: '2027-01-15',
  dailyStart: '07:00',
  dailyEnd: '15:30',
  rateCents: 3000,
});
const CONTEXT = {
  minimumRateCents: 2500,
  isPosting: true,
  postedJob: null,
  earliestJobStart: getEarliestJobStart(toInstant('2027-01-10', '07:00')),
};

describe('findJobErrors', () => {
  it('accepts a start exactly 24 hours away', () => {
    expect(findJobErrors(JOB, CONTEXT)).toEqual({});
  });

  it.each([
    [{ dailyStart: '06:59' }, 'startDate'],
    [{ endDate: '2027-01-10' }, 'endDate'],
    [{ endDate: '2028-01-12' }, 'endDate'],
    [{ dailyEnd: '07:00' }, 'dailyEnd'],
    [{ rateCents: 2499 }, 'rateCents'],
    [{ rateCents: 20_001 }, 'rateCents'],
    [{ lat: null }, 'lat'],
    [{ lng: 122.41 }, 'lat'],
    [{ workDays: [6, 7] }, 'workDays'],
  ])('reports %j on %s', (changes, expectedField) => {
    expect(Object.keys(findJobErrors({ ...JOB, ...changes }, CONTEXT))).toEqual([expectedField]);
  });

  it('exempts the unchanged start of a posted job from the notice period', () => {
    const job = { ...JOB, startDate: '2027-01-04' };

    expect(findJobErrors(job, { ...CONTEXT, postedJob: job })).toEqual({});
  });

  it('checks only the values that a draft has', () => {
    expect(
      Object.keys(
        findJobErrors(jobFieldsSchema.parse({ rateCents: 1000 }), { ...CONTEXT, isPosting: false }),
      ),
    ).toEqual(['rateCents']);
  });
});

it('defaults to weekend work days when the dates hold no weekday', () => {
  expect(
    resolveWorkDays({ startDate: '2027-01-09', endDate: '2027-01-10', workDays: null }),
  ).toEqual([6, 7]);
});

it('estimates the cost of all seats with the fee', () => {
  expect(estimateJobCost({ ...JOB, traineesNeeded: 2 })).toMatchObject({
    workDateCount: 5,
    totalCents: 264_000,
  });
});

it.each([
  [true, '2028-01-01'],
  [false, '2027-01-01'],
])(
  'with verified = %s on a renewal, certificates are valid through %s',
  (verified, expectedDate) => {
    expect(
      getCertificatesValidThrough([
        { title: 'ET card', expiresOn: '2027-01-01', verified: true },
        { title: 'ET Card', expiresOn: '2028-01-01', verified },
      ]),
    ).toBe(expectedDate);
  },
);
