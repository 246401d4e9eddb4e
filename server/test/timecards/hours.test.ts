import { toInstant } from '@wirehand/core';
import { Job } from '@wirehand/server/modules/jobs/job.entity';
import { Timecard } from '@wirehand/server/modules/timecards/timecard.entity';
import { createPunches, createStandardDay, sendPunches } from '@wirehand/test/fixtures/punches';
import { insertTimecard } from '@wirehand/test/fixtures/timecards';
import { beforeAll, describe, expect, vi } from 'vitest';
import { it, listAllCards } from '../server-test.ts';

describe.for(['UTC', 'Asia/Tokyo'])('with the server in %s', (timeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    return () => vi.unstubAllEnvs();
  });

  it.for([
    ['15:20', 470, 465, 23_250],
    ['15:37', 487, 480, 24_000],
    ['15:38', 488, 495, 24_750],
  ])(
    'bills a day that ends at %s',
    async (
      [clockOut, exactMinutes, minutesWorked, amountCents],
      { owner, trainee, assignment },
    ) => {
      await sendPunches(
        trainee,
        assignment,
        createStandardDay('2027-01-05').with(3, ['out', `2027-01-05 ${clockOut}`]),
      );
      const [{ id: timecardId }] = await listAllCards(owner.api);

      expect(await owner.api.call('getTimecard', { timecardId })).toMatchObject({
        exactMinutes,
        minutesWorked,
        amountCents,
      });
    },
  );

  it('makes one card from shuffled and repeated punches', async ({
    owner,
    trainee,
    assignment,
  }) => {
    const [clockIn, breakStart, breakEnd, clockOut] = createStandardDay('2027-01-06');
    for (const punch of [clockOut, breakEnd, clockIn, breakStart])
      await sendPunches(trainee, assignment, [punch]);
    await sendPunches(trainee, assignment, [clockOut, breakEnd, clockIn, breakStart]);

    expect(await listAllCards(owner.api)).toMatchObject([
      { status: 'pending', minutesWorked: 480, amountCents: 24_000 },
    ]);
  });

  it.for([
    [
      'elapsed time when clocks go forward',
      [
        ['in', '2027-03-14 00:00'],
        ['out', '2027-03-14 08:00'],
      ],
      [{ minutesWorked: 420, amountCents: 21_000 }],
    ],
    [
      'a Sunday evening under its site date',
      [
        ['in', '2027-01-10 17:00'],
        ['out', '2027-01-10 21:00'],
      ],
      [{ workDate: '2027-01-10' }],
    ],
    [
      'a missing clock-out as a dispute beside the next day',
      [
        ['in', '2027-01-04 07:00'],
        ['in', '2027-01-05 07:00'],
        ['out', '2027-01-05 15:00'],
      ],
      [
        { status: 'disputed', minutesWorked: 0 },
        { status: 'pending', minutesWorked: 480 },
      ],
    ],
    [
      'a 32-hour stint as a dispute',
      [
        ['in', '2027-01-04 07:00'],
        ['out', '2027-01-05 15:00'],
      ],
      [{ status: 'disputed', minutesWorked: 0 }],
    ],
  ])('records %s', async ([, entries, expectedCards], { server, owner, trainee, assignment }) => {
    server.clock.setTime(toInstant('2027-03-15', '09:00'));

    await sendPunches(trainee, assignment, entries);

    expect(await listAllCards(owner.api)).toMatchObject(expectedCards);
  });

  it("keeps an overrun past the job's last midnight on one flagged card", async ({
    server,
    owner,
    trainee,
    assignment,
  }) => {
    await server.manager.update(Job, assignment.jobId, { endDate: '2027-01-10' });
    server.clock.setTime(toInstant('2027-01-10', '20:00'));
    await sendPunches(trainee, assignment, [
      ['in', '2027-01-10 15:00'],
      ['break_start', '2027-01-10 19:00'],
      ['break_end', '2027-01-10 19:30'],
    ]);
    await server.advanceTo(toInstant('2027-01-11', '00:30'));

    await sendPunches(trainee, assignment, [['out', '2027-01-11 00:30']]);

    expect(await listAllCards(owner.api)).toMatchObject([
      { workDate: '2027-01-10', status: 'pending', minutesWorked: 540, flags: ['over_8_hours'] },
    ]);
  });

  it("bills the day's remainder on a further card after an approval", async ({
    owner,
    trainee,
    assignment,
  }) => {
    await sendPunches(trainee, assignment, [
      ['in', '2027-01-06 07:00'],
      ['out', '2027-01-06 11:08'],
    ]);
    const [{ id: timecardId, version }] = await listAllCards(owner.api);
    await owner.api.call('approveTimecard', { timecardId, version });

    await sendPunches(trainee, assignment, [
      ['in', '2027-01-06 11:38'],
      ['out', '2027-01-06 15:46'],
    ]);

    expect(await listAllCards(owner.api)).toMatchObject([
      { status: 'approved', minutesWorked: 255 },
      { status: 'pending', minutesWorked: 240 },
    ]);
  });

  it("does not bill or pay again the minutes that an admin's correction covers", async ({
    server,
    admin,
    trainee,
    assignment,
  }) => {
    const card = await insertTimecard(server, assignment, { status: 'disputed' });
    await admin.api.call('resolveTimecard', {
      timecardId: card.id,
      version: 1,
      resolution: 'corrected',
      note: 'Per foreman',
      clockIn: '07:00',
      clockOut: '15:30',
    });
    await sendPunches(trainee, assignment, [
      ['in', '2027-01-05 07:02'],
      ['out', '2027-01-05 15:33'],
    ]);
    const [, { id: timecardId, version }] = await listAllCards(admin.api);

    await admin.api.call('resolveTimecard', {
      timecardId,
      version,
      resolution: 'upheld',
      note: 'Late punches',
    });

    expect(await server.manager.findOneBy(Timecard, { id: timecardId })).toMatchObject({
      minutesWorked: 0,
      paidMinutes: 3,
    });
  });

  it("stores a corrected time with the work date's UTC offset", async ({
    server,
    admin,
    assignment,
  }) => {
    server.clock.setTime(toInstant('2027-03-15', '09:00'));
    const { id } = await insertTimecard(server, assignment, {
      workDate: '2027-03-12',
      status: 'disputed',
    });

    await admin.api.call('resolveTimecard', {
      timecardId: id,
      version: 1,
      resolution: 'corrected',
      note: 'Per foreman',
      clockIn: '07:00',
      clockOut: '15:30',
    });

    expect(await server.manager.findOneBy(Timecard, { id })).toMatchObject({
      clockOutAt: new Date('2027-03-12T23:30:00Z'),
    });
  });

  it.for([
    ['16:59', 'pending'],
    ['17:00', 'approved'],
  ])(
    'on March 15 at %s, a card pending since March 12 at 16:00 is %s',
    async ([time, status], { server, owner, trainee, assignment }) => {
      server.clock.setTime(toInstant('2027-03-12', '16:00'));
      await sendPunches(trainee, assignment, createStandardDay('2027-03-12'));

      await server.advanceTo(toInstant('2027-03-15', time));

      expect(await listAllCards(owner.api)).toMatchObject([{ status }]);
    },
  );

  it.for([
    [37.77449, -122.41371, 145, true],
    [37.77459, -122.41371, 156, false],
    [37.77319, -122.41211, 141, true],
    [37.77319, -122.41191, 158, false],
  ])(
    'locates a punch at %d, %d',
    async ([lat, lng, distanceM, insideFence], { owner, trainee, assignment }) => {
      const [punch] = createPunches(assignment, [['in', '2027-01-06 07:00']]);

      await trainee.api.call('sendPunches', { punches: [{ ...punch, lat, lng }] });

      expect((await owner.api.call('listActivity', { date: '2027-01-06' })).items).toMatchObject([
        { attendance: 'on_clock', punches: [{ location: { distanceM, insideFence } }] },
      ]);
    },
  );
});
