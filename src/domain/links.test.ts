import { createEmailUrl, createPhoneUrl, isSafeUrl } from './links';

test.each(['https://example.com/manual', 'HTTP://example.com', 'mailto:office@example.com', 'tel:+3225550101'])(
  '%s is safe',
  (url) => {
    expect(isSafeUrl(url)).toBe(true);
  },
);

test.each([
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'file:///etc/hosts',
  'intent://scan',
  'data:text/html,x',
  '/web',
])('%s is not safe', (url) => {
  expect(isSafeUrl(url)).toBe(false);
});

test.each([
  ['+32 2 555 01 01', 'tel:+3225550101'],
  ['+49 (0)30 555-0101', 'tel:+49305550101'],
  ['0049 (0)30 555‑0101', 'tel:0049305550101'],
  ['+ 49 30 / 5550101 - 12', 'tel:+4930555010112'],
  ['030 5550101 / 0171 5550102', 'tel:0305550101'],
  ['(202) 555-0101 ext. 12', 'tel:2025550101'],
  ['Office 030/5550101, mobile 0171 5550102', 'tel:0305550101'],
])('the phone number %s is dialled as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address cannot add a header to the message', () => {
  expect(createEmailUrl('a@example.com?bcc=b@example.com')).toBe('mailto:a@example.com%3Fbcc%3Db@example.com');
});
