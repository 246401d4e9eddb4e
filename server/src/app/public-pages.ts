import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  appPaths,
  AUTO_APPROVAL_HOURS,
  DELETION_DEADLINE_DAYS,
  DELETION_SCOPE,
  FEE_PERCENT,
  formatPhone,
  JOB_NOTICE_HOURS,
  publicPaths,
} from '@wirehand/core';
import escapeHtml from 'escape-html';
import { DataSource } from 'typeorm';
import { readPlatformSettings } from '../modules/accounts/platform-settings.entity.ts';

interface PublicPage {
  path: string;
  title: string;
  sections: [heading: string, text: string][];
  action: { label: string; path: string };
}

const PAGES: PublicPage[] = [
  {
    path: publicPaths.help,
    title: 'Help',
    sections: [
      [
        'Getting approved',
        'Sign up, enter your business profile, upload your C-10 license, sign the agreement and add a card. An admin reviews the account and you get an email with the result.',
      ],
      [
        'Posting a job',
        `Post at least ${JOB_NOTICE_HOURS} hours ahead. Admins offer each seat to a vetted trainee. A posted job is a request, and may not be filled.`,
      ],
      [
        'Timecards',
        `Approve or dispute each day within ${AUTO_APPROVAL_HOURS} hours. After that it is approved automatically. Time is billed to the nearest 15 minutes, less breaks.`,
      ],
      [
        'Invoices',
        `Each Monday you get one invoice for approved hours, plus a ${FEE_PERCENT}% fee. The owner pays it by card in the app.`,
      ],
      [
        "Can't sign in?",
        'Choose "Email me a code" on the sign-in screen, and check your spam folder. "Forgot password?" sets a new password with the same kind of code.',
      ],
    ],
    action: { label: 'Message support', path: appPaths.messages },
  },
  {
    path: publicPaths.privacy,
    title: 'Privacy',
    sections: [
      [
        'What Wirehand stores',
        'Your name and email, your business profile and license, your signature with its time and IP address, and your jobs, timecards, invoices and messages. For trainees: documents, wages, and the time and place of each clock-in and clock-out.',
      ],
      [
        'What it is used for',
        'To review accounts, staff jobs, bill shops, pay trainees and answer support messages. Wirehand has no advertising or analytics trackers.',
      ],
      [
        'Who else receives it',
        'Card numbers go directly to Stripe; Wirehand keeps only the brand and last four digits. Email goes through our mail provider. The map provider sees which map areas you view.',
      ],
      [
        'Your location, camera and photos',
        'They are used only when you ask: to show you on a map, place a job pin, or attach a picture.',
      ],
    ],
    action: { label: 'How to delete your data', path: publicPaths.deletion },
  },
  {
    path: publicPaths.deletion,
    title: 'Delete your data',
    sections: [
      [
        'How to ask',
        `Sign in, here or in the app, and choose "Request data deletion" in Settings. An admin completes it within ${DELETION_DEADLINE_DAYS} days, and you can withdraw the request until then. An owner's request covers the whole shop; a staff member's covers their own account.`,
      ],
      ['What is erased', DELETION_SCOPE.erased],
      ['What is kept', DELETION_SCOPE.kept],
    ],
    action: { label: 'Request data deletion', path: appPaths.dataDeletion },
  },
];

const STYLES = `
  :root { color-scheme: light dark; }
  body { margin: 0; background: Canvas; color: CanvasText; font: 16px/1.6 Inter, system-ui, sans-serif; }
  header { background: linear-gradient(135deg, #516ce7, #764ba2); color: #fff; }
  header > div, main, footer { max-width: 640px; margin: auto; padding: 20px; }
  h1, header p { margin: 0; } h2 { margin-bottom: 0; font-size: 18px; } h2 + p { margin-top: 4px; }
  main a { display: inline-block; padding: 12px 20px; border-radius: 12px; background: #4f46e5; color: #fff; font-weight: 700; text-decoration: none; }
  footer a { display: inline-block; padding: 10px 16px 10px 0; }`;

function renderPage({ title, sections, action }: PublicPage, contact: string): string {
  const allSections = contact ? [...sections, ['Contact', contact]] : sections;
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Wirehand</title><style>${STYLES}</style></head><body>
<header><div><p>Wirehand</p><h1>${title}</h1></div></header>
<main>${allSections.map(([heading, text]) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`).join('')}
<a href="${action.path}">${action.label}</a></main>
<footer>${PAGES.map((page) => `<a href="${page.path}">${page.title}</a>`).join('')}</footer>
</body></html>`;
}

/** Serves the pages that app stores require to be readable without an account. */
export function servePublicPages(app: NestFastifyApplication): void {
  const { manager } = app.get(DataSource);
  for (const page of PAGES) {
    app
      .getHttpAdapter()
      .getInstance()
      .get(page.path, async (_request, reply) => {
        const { supportEmail, supportPhone } = await readPlatformSettings(manager);
        const contact = [supportEmail, supportPhone && formatPhone(supportPhone)]
          .filter(Boolean)
          .join(' · ');
        return reply.type('text/html; charset=utf-8').send(renderPage(page, contact));
      });
  }
}
