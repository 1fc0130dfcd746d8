import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { startHttpServer, type RunningServer } from '../http/listen';
import { createAssetRouter } from '../http/page';
import { renderInboxPage } from './inboxPage';
import type { InboxMessage } from './message';

export interface SmtpInboxOptions {
  smtpPort?: number;
  httpPort?: number;
}

export interface SmtpInbox extends RunningServer {
  /** The value for the API's SMTP_URL. */
  smtpUrl: string;
}

const MAX_MESSAGE_COUNT = 200;

/** A browser cannot load the `cid:` addresses of attached images. */
function inlineImages({ html = '', attachments }: Email): string {
  return html.replace(/cid:([^"]+)/g, (address, id) => {
    const image = attachments.find(({ contentId }) => contentId === `<${id}>`);
    return image ? `data:${image.mimeType};base64,${image.content}` : address;
  });
}

async function parseMessage(source: Buffer): Promise<InboxMessage> {
  const email = await PostalMime.parse(source, { attachmentEncoding: 'base64' });
  return {
    id: randomUUID(),
    to: email.to?.[0]?.address ?? '',
    subject: email.subject ?? '',
    code: email.text?.match(/\b\d{6}\b/)?.[0] ?? null,
    html: inlineImages(email),
    receivedAt: new Date().toISOString(),
  };
}

/** Accepts every message, delivers none, and lists them at `/` and `/messages?to=`. */
export async function startSmtpInbox({
  smtpPort = 0,
  httpPort = 0,
}: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMessage)
        .then((message) => {
          messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
          callback();
        }, callback);
    },
  });
  // A client that disconnects midway emits an error, which would otherwise end the process.
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const smtpSocket = smtpServer.listen(smtpPort, '127.0.0.1');
  await once(smtpSocket, 'listening');

  const app = express();
  app.use(createAssetRouter());
  app.get('/', (_request, response) => {
    response.set('Refresh', '3').send(renderInboxPage(messages));
  });
  app.get('/messages', (request, response) => {
    const { to } = request.query;
    response.json({ messages: messages.filter((message) => !to || message.to === to) });
  });
  app.get('/messages/:id', (request, response) => {
    const message = messages.find(({ id }) => id === request.params.id);
    if (message) response.set('Content-Security-Policy', "script-src 'none'").send(message.html);
    else response.redirect('/');
  });
  const httpServer = await startHttpServer(app, '127.0.0.1', httpPort);

  return {
    url: httpServer.url,
    smtpUrl: `smtp://127.0.0.1:${(smtpSocket.address() as AddressInfo).port}`,
    async close() {
      await httpServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
