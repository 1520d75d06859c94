import fc from 'fast-check';

import {
  findProductByBarcode,
  findProductByInStorePrefix,
  formatBarcode,
  parseBarcode,
  parseTypedBarcode,
} from './barcode';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };

function createDigitsArbitrary(minLength: number, maxLength: number) {
  return fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength,
    maxLength,
    size: 'max',
  });
}

describe('parseBarcode', () => {
  it.each([
    ['ean-13', '3017620422003', '3017620422003'],
    ['ean-8', '96385074', '0000096385074'],
    ['upc-a', '036000291452', '0036000291452'],
    ['upc-e', '04252614', '0042100005264'],
  ] as const)('converts the %s code %s to GTIN %s', (format, code, gtin) => {
    expect(parseBarcode(code, format)).toEqual({ code, gtin });
  });

  it.each(['036000291452', '0036000291452'])(
    'gives UPC-A and its EAN-13 form one GTIN: %s',
    code => {
      expect(parseBarcode(code)?.gtin).toBe('0036000291452');
    },
  );

  it.each(['04252614', '042100005264'])(
    'gives UPC-E and its UPC-A form one GTIN: %s',
    code => {
      expect(parseBarcode(code)?.gtin).toBe('0042100005264');
    },
  );

  it.each([
    ['01234505', '0012000003455'],
    ['01234514', '0012100003454'],
    ['01234523', '0012200003453'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234558', '0012345000058'],
    ['01234596', '0012345000096'],
  ])('expands UPC-E %s by its seventh digit to %s', (code, gtin) => {
    expect(parseBarcode(code, 'upc-e')?.gtin).toBe(gtin);
  });

  it('trusts the scanned format of a code that is valid as EAN-8 and UPC-E', () => {
    expect(parseBarcode('01234558', 'ean-8')?.gtin).toBe('0000001234558');
  });

  it('reads a typed 8-digit code that starts with 0 as UPC-E first', () => {
    expect(parseBarcode('01234558')?.gtin).toBe('0012345000058');
  });

  it('reads any other typed 8-digit code as EAN-8 first', () => {
    expect(parseBarcode('11234555')?.gtin).toBe('0000011234555');
  });

  it.each([
    ['01234503', '0000001234503'],
    ['11234502', '0112000003452'],
  ])(
    'uses the second format of typed %s when the first fails the checksum',
    (code, gtin) => {
      expect(parseBarcode(code)?.gtin).toBe(gtin);
    },
  );

  it.each([
    ' 0 36000 29145 2\n',
    '0-36000-29145-2',
    '0\u201336000\u00a029145\u20112',
    '０３６０００２９１４５２',
    '٠٣٦٠٠٠٢٩١٤٥٢',
  ])('reads typed %j like the clean code', text => {
    expect(parseBarcode(text)).toEqual({
      code: '036000291452',
      gtin: '0036000291452',
    });
  });

  it.each(['3017620422004', '96385075', '036000291453', '04252615'])(
    'rejects the wrong check digit of %s',
    code => {
      expect(parseBarcode(code)).toBeUndefined();
    },
  );

  it.each([
    '',
    '0',
    '36000291452',
    '03017620422003',
    '3O17620422003',
    '3.01762E+12',
  ])('rejects the malformed text %j', text => {
    expect(parseBarcode(text)).toBeUndefined();
  });

  it.each([
    ['96385074', 'ean-13'],
    ['96385074', 'upc-e'],
    ['04252614', 'ean-8'],
    ['3017620422003', 'upc-a'],
  ] as const)('rejects %s scanned as %s', (code, format) => {
    expect(parseBarcode(code, format)).toBeUndefined();
  });

  it('returns a 13-digit GTIN or undefined for any text, and never throws', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      createDigitsArbitrary(7, 14),
    );
    const formatArbitrary = fc.constantFrom(
      undefined,
      'ean-13',
      'ean-8',
      'upc-a',
      'upc-e',
    );

    fc.assert(
      fc.property(textArbitrary, formatArbitrary, (text, format) => {
        const barcode = parseBarcode(text, format);
        return barcode === undefined || /^\d{13}$/.test(barcode.gtin);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findProductByBarcode', () => {
  const milk = { name: 'Milk', barcodes: ['3017620422003', '0036000291452'] };
  const upcEProduct = { name: 'Gum', barcodes: ['0012345000058'] };
  const ean8Product = { name: 'Mints', barcodes: ['0000001234558'] };

  it.each(['3017620422003', '0036000291452', '0 36000 29145 2'])(
    'finds a product by any of its barcodes: %s',
    text => {
      expect(findProductByBarcode([upcEProduct, milk], text)).toBe(milk);
    },
  );

  it('matches a typed 8-digit code under its second format', () => {
    expect(findProductByBarcode([ean8Product], '01234558')).toBe(ean8Product);
  });

  it('prefers the first format when both match a product', () => {
    expect(findProductByBarcode([ean8Product, upcEProduct], '01234558')).toBe(
      upcEProduct,
    );
  });

  it('matches a scanned GTIN under no other format', () => {
    expect(
      findProductByBarcode([upcEProduct], '0000001234558'),
    ).toBeUndefined();
  });

  it.each(['96385074', 'milk'])('finds nothing for %s', text => {
    expect(findProductByBarcode([milk], text)).toBeUndefined();
  });
});

describe('findProductByInStorePrefix', () => {
  it.each([
    ['0212345001998', '0212345004500'],
    ['2012345001992', '2012345004504'],
    ['2912345001995', '2912345004507'],
  ])('suggests the product saved as %s for %s', (savedGtin, scannedGtin) => {
    const cheese = { barcodes: [savedGtin] };

    expect(findProductByInStorePrefix([cheese], scannedGtin)).toBe(cheese);
  });

  it('suggests nothing when the seventh digit differs', () => {
    const products = [{ barcodes: ['2012345001992'] }];

    expect(
      findProductByInStorePrefix(products, '2012346001991'),
    ).toBeUndefined();
  });

  it('suggests nothing for a shared manufacturer prefix', () => {
    const products = [{ barcodes: ['4012345001990'] }];

    expect(
      findProductByInStorePrefix(products, '4012345004502'),
    ).toBeUndefined();
  });
});

describe('formatBarcode', () => {
  it.each([
    ['3017620422003', '3017620422003'],
    ['0036000291452', '036000291452'],
    ['0000096385074', '96385074'],
    ['0042100005264', '042100005264'],
  ])('formats GTIN %s as %s', (gtin, expected) => {
    expect(formatBarcode(gtin)).toBe(expected);
  });

  it('keeps leading zeros where the EAN-8 form would parse as UPC-E', () => {
    expect(formatBarcode('0000001234558')).toBe('000001234558');
  });

  it('returns a code that parses back to the same GTIN', () => {
    const gtinArbitrary = createDigitsArbitrary(5, 12).map(
      digits =>
        [...'0123456789']
          .map(checkDigit => digits.padStart(12, '0') + checkDigit)
          .find(code => parseBarcode(code)) ?? '',
    );

    fc.assert(
      fc.property(gtinArbitrary, gtin => {
        expect(parseBarcode(formatBarcode(gtin))?.gtin).toBe(gtin);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseTypedBarcode', () => {
  it('prefers the format of 8 digits that matches a saved product', () => {
    const products = [{ barcodes: ['0000001234558'] }];

    expect(parseTypedBarcode(products, '01234558')?.gtin).toBe('0000001234558');
  });

  it('uses the first format of 8 digits if no product matches', () => {
    expect(parseTypedBarcode([], '01234558')?.gtin).toBe('0012345000058');
  });
});
