import { utf8ToBytes } from '@noble/hashes/utils.js';

export interface SampleDocument {
  name: string;
  content: Uint8Array;
  description?: string;
}

/** Returns a one-page PDF. `lines` is ASCII text without parentheses. */
function createTextPdf(lines: string[]): Uint8Array {
  const stream = `BT /F1 14 Tf 60 780 Td 24 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return utf8ToBytes(body + crossReferences + trailer);
}

export const FAULT_CODE_MANUAL: SampleDocument = {
  name: 'Calora 30 fault codes.pdf',
  content: createTextPdf([
    'Calora 30 fault codes - sample document',
    '',
    'F22  Low water pressure. Refill to 1.2 bar and look for leaks.',
    'F28  No ignition. Check the gas supply and the electrodes.',
    'F75  No pressure rise at pump start. Check the pump and the sensor.',
  ]),
};

export const PLANT_ROOM_DIAGRAM: SampleDocument = {
  name: 'Plant room.svg',
  description: 'Plant room layout',
  content: utf8ToBytes(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
    <rect width="800" height="600" fill="#f4f1ea"/>
    <path d="M260 220H540" stroke="#c0392b" stroke-width="14"/><path d="M260 400H540" stroke="#2471a3" stroke-width="14"/>
    <g fill="#fff" stroke="#263238" stroke-width="6">
      <rect x="80" y="150" width="180" height="320"/><rect x="540" y="110" width="180" height="400" rx="70"/>
      <circle cx="400" cy="400" r="44"/><path d="M420 372L362 400L420 428Z"/>
    </g>
    <g font-family="sans-serif" font-size="32" text-anchor="middle" fill="#263238">
      <text x="170" y="320">Boiler</text><text x="400" y="490">Pump</text><text x="630" y="320">Cylinder</text>
    </g>
  </svg>`),
};
