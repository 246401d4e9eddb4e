import { formatDateTime, toSiteTimestamp, type TraineeSummary } from '@wirehand/core';
import escapeHtml from 'escape-html';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/sample-data.ts';
import type { ReceivedMail } from '../stand-ins/mail-inbox.ts';
import type { OwnAssignment } from './trainee-simulator.ts';

export interface ConsoleView {
  appUrl: string;
  notice?: string;
  now: Date;
  nextFault: string | null;
  trainees: TraineeSummary[];
  traineeId?: string;
  assignments: OwnAssignment[];
  mails: ReceivedMail[];
}

const CLOCK_BUTTONS = { 1: '+1 hour', 24: '+1 day', 72: '+3 days', monday: 'Next Monday' };
const FAULT_BUTTONS = {
  decline: 'Decline the next charge',
  authenticate: 'Ask for authentication',
  server_error: 'Fail with a server error',
  drop_reply: 'Charge, then drop the reply',
};
const OFFER_BUTTONS = { accepted: 'Accept', declined: 'Decline' };
const PUNCH_BUTTONS = {
  work_shift: 'Work the next shift',
  in: 'Clock in',
  in_outside_fence: 'Clock in outside the fence',
  break_start: 'Start break',
  break_end: 'End break',
  out: 'Clock out',
};

const STYLES = `
  body { max-width: 860px; margin: auto; padding: 16px; background: #f8fafc; color: #1e293b; font: 15px/1.5 system-ui, sans-serif; }
  section { margin: 12px 0; padding: 4px 16px 16px; border-radius: 16px; background: #fff; box-shadow: 0 2px 8px #0000000d; }
  button, select { min-height: 40px; margin: 4px 8px 0 0; padding: 0 14px; border: 1px solid #8291a7; border-radius: 10px; background: #f1f5f9; font: inherit; cursor: pointer; }
  td { padding-right: 24px; } pre { white-space: pre-wrap; } summary { padding: 4px 0; cursor: pointer; }
  [role=status] { padding: 12px 16px; border-radius: 12px; background: #dbeafe; }`;

function renderButtons(
  action: string,
  labelsByValue: Record<string, string>,
  query: Record<string, string>,
): string {
  const buttons = Object.entries(labelsByValue).map(
    ([value, label]) => `<button name="value" value="${value}">${label}</button>`,
  );
  return `<form method="post" action="${action}?${escapeHtml(new URLSearchParams(query).toString())}">${buttons.join('')}</form>`;
}

function renderTraineeSection({ trainees, traineeId = '', assignments }: ConsoleView): string {
  const options = trainees.map(
    ({ id, name }) =>
      `<option value="${id}" ${id === traineeId ? 'selected' : ''}>${escapeHtml(name)}</option>`,
  );
  const rows = assignments.map(
    ({
      id,
      status,
      job,
    }) => `<h3>${escapeHtml(job.title)} (${status}, ${job.startDate ?? ''} to ${job.endDate ?? ''})</h3>
    ${renderButtons('/trainee', status === 'offered' ? OFFER_BUTTONS : PUNCH_BUTTONS, { traineeId, assignmentId: id })}`,
  );
  return `<p>Uses the companion API, and replaces a token that you issued in the app. "Work the next shift" moves the clock to that shift's end.</p>
    <form><select name="traineeId" aria-label="Trainee">${options.join('')}</select><button>Act as this trainee</button></form>
    ${rows.join('') || (traineeId && '<p>This trainee has no offer or assignment.</p>')}`;
}

function renderMail({ to, subject, text }: ReceivedMail): string {
  return `<details><summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary><pre>${escapeHtml(text)}</pre></details>`;
}

export function renderConsolePage(view: ConsoleView): string {
  const query = { traineeId: view.traineeId ?? '' };
  const logins = TEST_LOGINS.map(
    ({ email, description }) => `<tr><td><code>${email}</code></td><td>${description}</td></tr>`,
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Wirehand dev console</title><link rel="icon" href="data:,"><style>${STYLES}</style></head><body>
<h1>Wirehand dev console</h1><p><a href="${view.appUrl}">Open the app</a></p>
${view.notice ? `<p role="status">${escapeHtml(view.notice)}</p>` : ''}
<section><h2>Test logins</h2><p>Password: <code>${TEST_PASSWORD}</code></p><table>${logins.join('')}</table></section>
<section><h2>Clock</h2><p>${formatDateTime(toSiteTimestamp(view.now))}, Pacific. Timed rules run along the way.</p>${renderButtons('/clock', CLOCK_BUTTONS, query)}</section>
<section><h2>Trainee</h2>${renderTraineeSection(view)}</section>
<section><h2>Card processor</h2><p>Next charge: ${view.nextFault ?? 'follows the test card'}.</p>${renderButtons('/fault', FAULT_BUTTONS, query)}</section>
<section><h2>Mail</h2><p>Newest first. Reload to see new mail.</p>${view.mails.map(renderMail).join('')}</section>
</body></html>`;
}
