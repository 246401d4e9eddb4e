import escapeHtml from 'escape-html';
import type { Mail } from '../../ports/mailer.ts';

/** Plain text only: `renderMail` escapes every value for the HTML part. */
export interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
}

export function renderMail({ to, subject, paragraphs, action }: MailContent): Mail {
  const textBlocks = action ? [...paragraphs, `${action.label}: ${action.url}`] : paragraphs;
  const htmlParagraphs = paragraphs.map(
    (paragraph) => `<p style="white-space:pre-wrap">${escapeHtml(paragraph)}</p>`,
  );
  const htmlButton = action
    ? `<p><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:#4f46e5;color:#fff;font-weight:700;text-decoration:none">${escapeHtml(action.label)}</a></p>`
    : '';
  const html = `<!doctype html>
<html lang="en"><body style="margin:0;padding:16px;background:#f8fafc;color:#1e293b;font:16px/1.5 Inter,Arial,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;border-radius:16px;background:#fff">
<p style="margin:0;color:#4f46e5;font-weight:800">Wirehand</p>
<h1 style="font-size:20px">${escapeHtml(subject)}</h1>
${htmlParagraphs.join('\n')}
${htmlButton}
</div></body></html>`;
  return { to, subject, text: textBlocks.join('\n\n'), html };
}
