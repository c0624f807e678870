import {createTransport} from 'nodemailer';
import {SECOND} from '../../domain';
import {logFailure, Refusal} from '../core/refusal';
import type {Mailer} from './mailer';

const TIMEOUT = 10 * SECOND;

export function createSmtpMailer({
  url,
  from,
}: {
  url: string;
  from: string;
}): Mailer {
  const connect = () =>
    createTransport({
      url,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    });

  async function through(
    work: (transport: ReturnType<typeof connect>) => Promise<unknown>,
  ) {
    if (!url || !from) {
      throw new Refusal(
        'unavailable',
        'This server is not set up to send e-mail. Tell your certification office.',
      );
    }
    try {
      await work(connect());
    } catch (error) {
      logFailure('mail failed', error);
      throw new Refusal(
        'unavailable',
        'The e-mail could not be sent. Try again in a few minutes.',
      );
    }
  }

  return {
    send: mail => through(transport => transport.sendMail({...mail, from})),
    check: () => through(transport => transport.verify()),
  };
}
