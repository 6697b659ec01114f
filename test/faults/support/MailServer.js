import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { HOST } from './ports';

/** An SMTP server that keeps what it receives. */
export class MailServer {
  #mails = [];
  #server;

  constructor(port) {
    this.port = port;
    this.url = `smtp://${HOST}:${port}`;
  }

  async start() {
    this.#server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: async (stream, { envelope }, acknowledge) => {
        this.#mails.push({ recipient: envelope.rcptTo[0].address, content: await text(stream) });
        acknowledge();
      },
    });
    // A killed client resets its connections.
    this.#server.on('error', () => {});
    await once(this.#server.listen(this.port, HOST), 'listening');
  }

  stop() {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  /** Returns the match of pattern in each of recipient's mails that has one. */
  findMatches(recipient, pattern) {
    return this.#mails
      .filter((mail) => mail.recipient === recipient)
      .map(({ content }) => content.match(pattern))
      .filter(Boolean);
  }

  getLatestCode(recipient) {
    return this.findMatches(recipient, /code is (\d{6})/).at(-1)[1];
  }
}
