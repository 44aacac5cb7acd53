import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { assertDatabaseIsMigrated } from '../../src/database/migrations.ts';
import { findFreePort } from '../support/serverProcess.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/hemline',
  PUBLIC_BASE_URL: 'https://hemline.test/',
  SMTP_URL: 'smtps://mail.hemline.test',
  MAIL_FROM: 'Hemline <hello@hemline.test>',
  MEDIA_DIRECTORY: '/var/lib/hemline',
};

it('has defaults that trust no proxy and name no outside host', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    publicBaseUrl: 'https://hemline.test',
    appLinkUrl: 'hemline://',
    trustedProxyCount: 0,
    weatherUrl: undefined,
    pushGatewayUrl: undefined,
  });
});

it('names every missing setting at once', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, DATABASE_URL: undefined, SMTP_URL: '' })).toThrow(
    /DATABASE_URL is required\s+SMTP_URL is required/,
  );
});

it('names an invalid setting without its value', () => {
  const parse = () => parseConfig({ ...ENVIRONMENT, SMTP_URL: 'imap://user:password@mail.hemline.test' });

  expect(parse).toThrow(/^(?!.*password).*SMTP_URL: /s);
});

it('requires a place for media', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, MEDIA_DIRECTORY: undefined })).toThrow(
    'MEDIA_DIRECTORY or S3_BUCKET',
  );
});

it('requires credentials with a bucket', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, S3_BUCKET: 'media' })).toThrow('S3_ACCESS_KEY_ID');
});

it('says how to set the address when PostgreSQL does not answer', async () => {
  const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}/hemline`;

  await expect(assertDatabaseIsMigrated(databaseUrl)).rejects.toThrow(
    /Cannot connect to PostgreSQL.*DATABASE_URL/s,
  );
});
