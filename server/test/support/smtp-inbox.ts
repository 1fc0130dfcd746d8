import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type TestInbox = Awaited<ReturnType<typeof startTestInbox>>;

export async function startTestInbox(port = 0) {
  const messages: Email[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await PostalMime.parse(await buffer(stream)));
      callback();
    },
  });
  const socket = server.listen(port, '127.0.0.1');
  await once(socket, 'listening');
  const boundPort = (socket.address() as AddressInfo).port;
  const findMessages = (email: string) => messages.filter(({ to }) => to?.[0]?.address === email);

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    findMessages,
    getLatestCode: (email: string) => findMessages(email).at(-1)!.text!.match(/\d{6}/)![0],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
