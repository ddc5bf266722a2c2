import { normalizeServerUrl } from './normalizeServerUrl';

test.each([
  ['Acme.odoo.com', 'https://acme.odoo.com'],
  [' https://acme.odoo.com/odoo/ ', 'https://acme.odoo.com'],
  ['https://acme.odoo.com/web?db=acme#x', 'https://acme.odoo.com'],
  ['HTTPS://ACME.ODOO.COM:443', 'https://acme.odoo.com'],
  ['acme.odoo.com. ', 'https://acme.odoo.com'],
  ['<https://acme.odoo.com>', 'https://acme.odoo.com'],
  ['\u200eacme.odoo.com', 'https://acme.odoo.com'],
  ['erp.example.com:8443/web/login', 'https://erp.example.com:8443'],
  ['erp.example.com/web/login?redirect=http://other.example', 'https://erp.example.com'],
])('I9: %j is reduced to its origin', (text, serverUrl) => {
  expect(normalizeServerUrl(text)).toMatchObject({ status: 'valid', serverUrl });
});

test('a pasted link gives its database name', () => {
  expect(normalizeServerUrl('https://acme.odoo.com/web?db=Acme-live#x')).toMatchObject({ databaseName: 'Acme-live' });
});

test('I9: an http address is refused as insecure', () => {
  expect(normalizeServerUrl('http://acme.odoo.com')).toEqual({ status: 'insecure' });
});

test.each([
  '',
  ' ',
  'acme odoo com',
  'acme,odoo.com',
  'acme..com',
  'ftp://acme.com',
  'https//acme.com',
  'tess@acme.com',
])('%j is invalid', (text) => {
  expect(normalizeServerUrl(text)).toEqual({ status: 'invalid' });
});
