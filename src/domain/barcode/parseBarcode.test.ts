import fc from 'fast-check';

import { MAX_CODE_LENGTH, parseBarcode } from './parseBarcode';

const GTIN = '05000456013482';

test.each([
  ['UPC-A', '884912129741', '00884912129741'],
  ['UPC-A reported as EAN-13', '0884912129741', '00884912129741'],
  ['UPC-E', '04252614', '00042100005264'],
  ['EAN-8', '96385074', '00000096385074'],
  ['EAN-13', '4006381333931', '04006381333931'],
  ['EAN-13 typed as printed', ' 4 006381 333931\n', '04006381333931'],
  ['EAN-13 with a symbology identifier', ']E04006381333931', '04006381333931'],
  ['ITF-14', '15400141288763', '15400141288763'],
  ['the content of a logistic unit', `02${GTIN}3712`, GTIN],
])('%s gives a GTIN of 14 digits', (_format, text, gtin) => {
  expect(parseBarcode(text)).toStrictEqual({ gtin });
});

test('I2: an element string gives its GTIN, lot and serial number', () => {
  const barcode = parseBarcode('\x1d0105000456013482172012001000001\x1d210000000003');

  expect(barcode).toStrictEqual({ gtin: GTIN, lot: '00001', serial: '0000000003' });
});

test.each([
  ['no leading separator', `01${GTIN}10A-1\x1d21B/2`],
  ['a symbology identifier', `]d201${GTIN}21B/2\x1d10A-1`],
  ['the GTIN last', `10A-1\x1d21B/2\x1d01${GTIN}`],
  ['redundant separators', `01${GTIN}\x1d10A-1\x1d\x1d21B/2\x1d`],
  ['other elements of predefined length', `01${GTIN}1127010131030001892007414061414100001210A-1\x1d21B/2`],
  ['other elements of variable length', `01${GTIN}2401021\x1d7101021\x1d3010\x1d9121\x1d10A-1\x1d21B/2`],
  ['a spelled-out separator', `01${GTIN}10A-1<GS>21B/2`],
  ['an ISO/IEC 15434 envelope', `[)>\x1e05\x1d01${GTIN}10A-1\x1d21B/2\x1e\x04`],
  ['brackets', `(01) ${GTIN} (17) 271200 (10) A-1 (21) B/2`],
  ['a Digital Link', `https://id.gs1.org/01/${GTIN}/10/A-1/21/B%2F2?17=271200`],
  ['a Digital Link below a path', `HTTPS://EXAMPLE.COM/EN/10/01/5000456013482/22/X/10/A-1/21/B%2F2/#TOP`],
  ['a Digital Link with names', `https://example.com/gtin/${GTIN}/lot/A-1/ser/B%2F2`],
  ['a Digital Link of an asset', `https://example.com/8004/50004561?01=${GTIN}&10=A-1&21=B%2F2`],
  ['a Digital Link with a query', `https://example.com/01/${GTIN}?linkType=all&10=A-1&21=B%2F2`],
])('a code with %s is read', (_variant, text) => {
  expect(parseBarcode(text)).toStrictEqual({ gtin: GTIN, lot: 'A-1', serial: 'B/2' });
});

test('digits within a lot are not taken for a serial number', () => {
  expect(parseBarcode(`01${GTIN}10AB21CD`)).toStrictEqual({ gtin: GTIN, lot: 'AB21CD' });
});

test('the second symbol of a label gives a lot without a GTIN', () => {
  expect(parseBarcode(']C11727120010A-1')).toStrictEqual({ lot: 'A-1' });
});

test.each([
  ['empty text', ''],
  ['an internal reference', 'PV-100'],
  ['a reference that starts like a lot', '10-200'],
  ['a wrong check digit', '4006381333932'],
  ['an element string with a wrong check digit', '010500045601348310A'],
  ['a truncated element string', '010500045601348'],
  ['a shipping container code', ']C100106141411234567897'],
  ['an ordinary link', 'https://example.com/2027/01/10/manual'],
  ['text above the length limit', `01${GTIN}10${'A'.repeat(MAX_CODE_LENGTH)}`],
])('%s gives an empty result', (_kind, text) => {
  expect(parseBarcode(text)).toStrictEqual({});
});

describe('properties', () => {
  const OPTIONS = { seed: 1, numRuns: 500 };

  const gtinArbitrary = fc.array(fc.nat(9), { minLength: 13, maxLength: 13 }).map((digits) => {
    const weightedSum = digits.reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
    return `${digits.join('')}${(10 - (weightedSum % 10)) % 10}`;
  });
  const valueArbitrary = fc.stringMatching(/^[!"%-?A-Z_a-z]{1,20}$/);
  const barcodeArbitrary = fc.record({ gtin: gtinArbitrary, lot: valueArbitrary, serial: valueArbitrary });

  test('an element string round-trips in any element order', () => {
    const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
    fc.assert(
      fc.property(barcodeArbitrary, orderArbitrary, (barcode, order) => {
        const elements = [`01${barcode.gtin}`, '17271200', `10${barcode.lot}\x1d`, `21${barcode.serial}\x1d`];
        expect(parseBarcode(order.map((index) => elements[index]).join(''))).toEqual(barcode);
      }),
      OPTIONS,
    );
  });

  test('a Digital Link round-trips', () => {
    fc.assert(
      fc.property(barcodeArbitrary, ({ gtin, lot, serial }) => {
        const url = `https://example.com/01/${gtin}/10/${encodeURIComponent(lot)}/21/${encodeURIComponent(serial)}`;
        expect(parseBarcode(url)).toEqual({ gtin, lot, serial });
      }),
      OPTIONS,
    );
  });

  test('one misread digit never gives a GTIN', () => {
    fc.assert(
      fc.property(gtinArbitrary, fc.nat(13), fc.integer({ min: 1, max: 9 }), (gtin, index, offset) => {
        const misreadDigit = (Number(gtin[index]) + offset) % 10;
        expect(parseBarcode(`${gtin.slice(0, index)}${misreadDigit}${gtin.slice(index + 1)}`)).toEqual({});
      }),
      OPTIONS,
    );
  });

  test('arbitrary text never throws', () => {
    const prefixArbitrary = fc.constantFrom(
      '',
      '\x1d',
      ']C1',
      '(01)',
      `01${GTIN}`,
      `https://example.com/01/${GTIN}/10/%`,
    );
    fc.assert(
      fc.property(prefixArbitrary, fc.string({ unit: 'binary' }), (prefix, text) => {
        expect(() => parseBarcode(prefix + text)).not.toThrow();
      }),
      OPTIONS,
    );
  });
});
