import {createFunctions} from './create-functions';
import {createSmtpMailer} from './sign-in/smtp-mailer';

const setting = (name: string) => process.env[name]?.trim() ?? '';

export const {
  field,
  platform,
  checkRecord,
  sweep,
  sendWebhook,
  resendWebhooks,
} = createFunctions({
  mailer: createSmtpMailer({
    url: setting('SMTP_URL'),
    from: setting('MAIL_FROM'),
  }),
  settings: {
    keys: {
      certification: setting('CERTIFICATION_KEY'),
      warehouse: setting('WAREHOUSE_KEY'),
    },
    webhook: {url: setting('WEBHOOK_URL'), secret: setting('WEBHOOK_SECRET')},
    passkeys: {
      rpId: setting('PASSKEY_DOMAIN'),
      origins: setting('PASSKEY_ORIGINS')
        .split(/[\s,]+/)
        .filter(Boolean),
    },
  },
  secrets: {
    field: ['SMTP_URL'],
    platform: ['CERTIFICATION_KEY', 'WAREHOUSE_KEY'],
    webhooks: ['WEBHOOK_SECRET'],
  },
}).functions;
