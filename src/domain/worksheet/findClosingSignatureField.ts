import { deburr } from 'es-toolkit';

import type { SectionAnswer } from './evaluateSection';
import type { TemplateField } from './template';

type SignatureAnswer = Pick<SectionAnswer, 'field' | 'sectionTitle'>;

// Odoo does not mark whose signature a field holds, so the signer is inferred from its name and its labels.

const CUSTOMER_PATTERN =
  /\b(cust\b|customer|client|owner|homeowner|tenant|occupant|proprietaire|locataire|kund|auftraggeber|betreiber|eigentumer|mieter|propietario|inquilino|klant)/;

const TECHNICIAN_PATTERN =
  /\b(tech\b|technici|tecnico|engineers?\b|worker|employee|agent|inspect(or|eur|ed)|install(er|ateur|ador)|operator|operario|intervenant)|techniker|monteur|kundendienst|mitarbeiter|prufer/;

/** A label that names nobody. */
const NEUTRAL_LABEL_PATTERN =
  /^((new |digital )?signature|sign here|sign off|signed by|unterschrift|signatur|firma|handtekening)$/;

/**
 * Finds the field for the customer's signature: the last one that names the customer, or else a final one that names
 * nobody. Any other signature is a plain answer.
 */
export function findClosingSignatureField(answers: SignatureAnswer[]): TemplateField | null {
  const signatures = answers.map((answer) => ({ field: answer.field, signer: findSigner(answer) })).reverse();
  const customerSignature = signatures.find(({ signer }) => signer === 'customer');
  if (customerSignature) return customerSignature.field;

  const anonymousField = signatures.find(({ signer }) => signer === null)?.field;
  return anonymousField && NEUTRAL_LABEL_PATTERN.test(normalizeWords(anonymousField.label)) ? anonymousField : null;
}

/** The label decides, then the field's name, then the title of its section. */
function findSigner({ field, sectionTitle }: SignatureAnswer): 'customer' | 'technician' | null {
  for (const words of [field.label, field.key, sectionTitle ?? ''].map(normalizeWords)) {
    if (TECHNICIAN_PATTERN.test(words)) return 'technician';
    if (CUSTOMER_PATTERN.test(words)) return 'customer';
  }
  return null;
}

function normalizeWords(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}
