import { range } from 'es-toolkit';

import { createNodeSqliteConnection } from '../../test/support/createNodeSqliteConnection';
import { openDatabase } from './openDatabase';
import { storeProducts } from './products';
import { listProductsByCode, MAX_SEARCH_RESULT_COUNT, searchProducts } from './productSearch';

async function createCatalogue(products, connection = createNodeSqliteConnection()) {
  const { database } = await openDatabase(connection);
  const defaults = { name: 'Valve', barcode: null, internalReference: null };
  await storeProducts(
    database,
    products.map((product, index) => ({ id: index + 1, ...defaults, ...product })),
  );
  return database;
}

describe('listProductsByCode', () => {
  test.each([
    ['I1: EAN-13 finds UPC-A', '0884912129741', { barcode: '884912129741' }],
    ['I1: UPC-A finds EAN-13', '884912129741', { barcode: '0884912129741' }],
    ['I2: a GS1 code finds EAN-13', '\x1d01050004560134821000001', { barcode: '5000456013482' }],
    ['I4: a reference is found despite letter case and spaces', ' pv-100 ', { internalReference: 'PV-100' }],
    ['a barcode that is no GTIN is found', 'SHELF-7', { barcode: 'shelf-7 ' }],
  ])('%s', async (_name, code, product) => {
    const database = await createCatalogue([{}, product]);

    expect(await listProductsByCode(database, code)).toMatchObject([{ id: 2 }]);
  });

  test('leading zeros are significant in a code that is no GTIN', async () => {
    const database = await createCatalogue([{ barcode: '0012' }]);

    expect(await listProductsByCode(database, '12')).toEqual([]);
  });

  test("a barcode takes precedence over another product's reference", async () => {
    const database = await createCatalogue([{ internalReference: '4711' }, { barcode: '4711' }]);

    expect(await listProductsByCode(database, '4711')).toMatchObject([{ id: 2 }]);
  });

  test('the lookup reads indexes instead of the whole table', async () => {
    const connection = createNodeSqliteConnection();
    const database = await createCatalogue([], connection);
    const executeStatement = jest.spyOn(connection, 'executeStatement');
    await listProductsByCode(database, '884912129741');
    const statements = [...executeStatement.mock.calls];

    const plans = await Promise.all(
      statements.map(([statement, parameters]) =>
        connection.executeStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters),
      ),
    );

    expect(plans.flat().map(({ detail }) => detail.split(' ')[0])).toEqual(['SEARCH', 'SEARCH', 'SEARCH']);
  });
});

describe('searchProducts', () => {
  test.each(['ruckschlag', 'RÜCKSCHLAG', 'dn20 ventil', 'rv-2', '33393'])('%s finds the product', async (text) => {
    const product = { name: 'Rückschlagventil DN20', internalReference: 'RV-20', barcode: '4006381333931' };
    const database = await createCatalogue([{}, product]);

    expect(await searchProducts(database, text)).toMatchObject([{ id: 2 }]);
  });

  test('a percent sign is text, not a wildcard', async () => {
    const database = await createCatalogue([{ name: 'Glycol 300 l' }, { name: 'Glycol 30%' }]);

    expect(await searchProducts(database, '30%')).toMatchObject([{ id: 2 }]);
  });

  test('an exact reference comes first, however many products contain it', async () => {
    const similarProducts = range(MAX_SEARCH_RESULT_COUNT).map((index) => ({ internalReference: `PV-1${index}` }));
    const database = await createCatalogue([...similarProducts, { internalReference: 'PV-1' }]);

    const [firstProduct] = await searchProducts(database, 'pv-1');

    expect(firstProduct.internalReference).toBe('PV-1');
  });
});
