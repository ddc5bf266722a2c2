import { findClosingSignatureField } from './findClosingSignatureField';

function createAnswer(key, label, sectionTitle = null) {
  return { field: { key, label }, sectionTitle };
}

test.each([
  ['x_studio_signature_1', "Customer's signature", null],
  ['x_studio_signature_1', 'Kundenunterschrift', null],
  ['x_studio_signature_1', 'Signature du propriétaire', null],
  ['x_customer_signature', 'Podpis', null],
  ['x_approval', 'Approved by', 'Client'],
  ['x_signature', 'Signature', null],
  ['x_signature', 'Signature', 'Technical inspection'],
  ['x_signature', 'Customer accepts the inspection', null],
])('%s, labelled %p in section %p, is the customer signature', (key, label, sectionTitle) => {
  expect(findClosingSignatureField([createAnswer(key, label, sectionTitle)])?.key).toBe(key);
});

test.each([
  ['x_worker_signature', 'Signature', null],
  ['x_signature', 'Firma del técnico', 'Cliente'],
  ['x_signature', 'Unterschrift Kundendiensttechniker', null],
  ['x_signature', 'Signature', 'Technician'],
  ['x_signature', 'Safety officer', null],
])('%s, labelled %p in section %p, is a plain answer', (key, label, sectionTitle) => {
  expect(findClosingSignatureField([createAnswer(key, label, sectionTitle)])).toBeNull();
});

test('the last of two customer signatures closes the worksheet', () => {
  const answers = [
    createAnswer('x_consent', 'Customer consent'),
    createAnswer('x_acceptance', 'Customer acceptance'),
    createAnswer('x_signature', 'Signature'),
  ];

  expect(findClosingSignatureField(answers)?.key).toBe('x_acceptance');
});
