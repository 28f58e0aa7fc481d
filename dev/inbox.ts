import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { formatTimestamp } from '@treuva/domain/dates';
import escapeHtml from 'escape-html';
import express from 'express';
import type { CaughtMail } from './mailCatcher';

const MAX_LISTED_MAILS = 50;

const PAGE_HEAD = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Treuva inbox</title>
<style>
  body { max-width: 720px; margin: 24px auto; background: #F5F7FF; font: 14px/20px system-ui; }
  article { margin: 12px 0; padding: 4px 20px 16px; background: #FFF; border-radius: 16px; }
  h2 { margin-bottom: 0; font-size: 16px; }
  pre { font: inherit; white-space: pre-wrap; }
  a { margin-right: 16px; color: #1E5BAC; }
</style>
<h1>Inbox</h1><p>Mail sent by the development server, newest first. <a href="/">Reload</a></p>`;

function renderMail(mail: CaughtMail, index: number): string {
  const attachmentLinks = mail.attachments.map(
    ({ filename }, attachmentIndex) =>
      `<a href="/mails/${index}/attachments/${attachmentIndex}">${escapeHtml(filename)}</a>`,
  );
  const sentAt = mail.date ? formatTimestamp(mail.date.toISOString()) : '';
  return `<article>
    <h2>${escapeHtml(mail.subject)}</h2>
    <small>${escapeHtml(`${mail.from?.text} to ${mail.recipients.join(', ')}, ${sentAt}`)}</small>
    <pre>${escapeHtml(mail.text)}</pre>
    <a href="/mails/${index}">HTML version</a>${attachmentLinks.join('')}
  </article>`;
}

/** Serves the caught mail as a page, and as JSON at `/mails?to=ADDRESS`. */
export async function startInbox(mails: CaughtMail[], port = 0): Promise<string> {
  const app = express();
  app.get('/', (_request, response) => {
    response.send(PAGE_HEAD + mails.map(renderMail).slice(-MAX_LISTED_MAILS).reverse().join(''));
  });
  app.get('/mails', (request, response) => {
    const summaries = mails.map(({ recipients, subject, text, attachments }, index) => ({
      recipients,
      subject,
      text,
      attachments: attachments.map(({ filename }, attachmentIndex) => ({
        filename,
        path: `/mails/${index}/attachments/${attachmentIndex}`,
      })),
    }));
    response.json(summaries.filter(mail => mail.recipients.some(to => to === request.query.to)));
  });
  app.get('/mails/:index', (request, response) => {
    response
      .set('Content-Security-Policy', 'sandbox')
      .send(mails[Number(request.params.index)]?.html);
  });
  app.get('/mails/:index/attachments/:attachmentIndex', ({ params }, response) => {
    const attachment = mails[Number(params.index)]?.attachments[Number(params.attachmentIndex)];
    if (attachment) response.type(attachment.contentType).send(attachment.content);
    else response.sendStatus(404);
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
