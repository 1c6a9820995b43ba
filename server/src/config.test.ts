import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/croquis',
  PUBLIC_URL: 'https://learn.example.edu/',
  MEDIA_DIRECTORY: '/var/lib/croquis',
  SMTP_URL: 'smtps://mail.example.edu',
  MAIL_FROM: 'Croquis <croquis@example.edu>',
};

it('names a missing setting', () => {
  expect(() => parseConfig({ ...environment, SMTP_URL: undefined })).toThrow('SMTP_URL is not set');
});

it('names an invalid setting', () => {
  expect(() => parseConfig({ ...environment, PORT: 'http' })).toThrow('PORT is invalid');
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(environment).PUBLIC_URL).toBe('https://learn.example.edu');
});
