import formBody from '@fastify/formbody';
import { addCalendarDays, getWeekStart, toInstant, toSiteDate } from '@wirehand/core';
import { addHours } from 'date-fns/addHours';
import fastify from 'fastify';
import { z } from 'zod';
import type { DevEnvironment } from '../dev-environment.ts';
import type { DevSettings } from '../dev-settings.ts';
import { CHARGE_FAULTS } from '../stand-ins/processor/processor-stand-in.ts';
import { renderConsolePage } from './console-page.ts';
import { TRAINEE_ACTIONS, TraineeSimulator } from './trainee-simulator.ts';

const VISIBLE_MAIL_COUNT = 40;

interface ConsoleQuery {
  traineeId?: string;
  assignmentId?: string;
  notice?: string;
}

function getClockTarget(now: Date, value: string): Date {
  if (value === 'monday')
    return toInstant(addCalendarDays(getWeekStart(toSiteDate(now)), 7), '06:00');
  return addHours(
    now,
    z.coerce
      .number()
      .min(0)
      .max(24 * 90)
      .parse(value),
  );
}

export async function startDevConsole(
  environment: DevEnvironment,
  settings: DevSettings,
): Promise<void> {
  const { clock, processor, inbox } = environment;
  const simulator = new TraineeSimulator(environment);
  const server = fastify();
  await server.register(formBody);

  /** Adds a form action whose result is shown as a notice on the console page. */
  function addAction(
    url: string,
    performAction: (value: string, query: ConsoleQuery) => Promise<string> | string,
  ): void {
    server.post<{ Body: { value: string }; Querystring: ConsoleQuery }>(
      url,
      async ({ body, query }, reply) => {
        let notice: string;
        try {
          notice = await performAction(body.value, query);
        } catch (error) {
          notice = (error as Error).message;
        }
        await environment.saveState();
        return reply.redirect(
          `/?${new URLSearchParams({ traineeId: query.traineeId ?? '', notice }).toString()}`,
          303,
        );
      },
    );
  }

  server.get<{ Querystring: ConsoleQuery }>('/', async ({ query }, reply) => {
    const page = renderConsolePage({
      ...query,
      appUrl: settings.appUrl,
      now: clock.now(),
      nextFault: processor.nextFault,
      trainees: await simulator.listTrainees(),
      assignments: query.traineeId ? await simulator.listAssignments(query.traineeId) : [],
      mails: inbox.messages.slice(-VISIBLE_MAIL_COUNT).reverse(),
    });
    return reply.type('text/html; charset=utf-8').send(page);
  });
  addAction('/clock', async (value) => {
    await environment.advanceClock(getClockTarget(clock.now(), value));
    return 'The clock has moved.';
  });
  addAction('/fault', (value) => {
    processor.nextFault = z.enum(CHARGE_FAULTS).parse(value);
    return 'This applies to the next charge.';
  });
  addAction('/trainee', (value, { traineeId = '', assignmentId = '' }) =>
    simulator.performAction(traineeId, assignmentId, z.enum(TRAINEE_ACTIONS).parse(value)),
  );

  await server.listen({ host: 'localhost', port: settings.CONSOLE_PORT });
}
