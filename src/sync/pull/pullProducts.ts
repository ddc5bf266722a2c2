import { partition } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { updateProductIndexes } from '../../database/productIndexes';
import { countProducts, deleteMissingProducts, deleteProducts, storeProducts } from '../../database/products';
import { getSetting, storeSetting } from '../../database/settings';
import type { Product } from '../../domain/product';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';
import { pullPages, type PulledPage } from './pullPages';

/** About 250 kB. A tap during a sync waits for the transaction of at most one page. */
export const PRODUCT_PAGE_SIZE = 2000;

export async function pullProducts(run: SyncRun, afterPage: () => Promise<void>): Promise<void> {
  const { database, gateway } = run;
  const cursor = await getSetting(database, 'productCursor');
  let recordCount = 0;
  run.reportProgress('products');

  const pagePull = pullPages(database, {
    cursor,
    pageSize: PRODUCT_PAGE_SIZE,
    readPage: (request) => gateway.listProducts(request),
    storePage: storeProductPage,
    async afterPage(products) {
      recordCount += products.length;
      run.reportProgress('products', { recordCount });
      await afterPage();
    },
  });
  const isNewFullPass = cursor.changedSince === null && cursor.afterId === 0;
  await settleAll([pagePull, isNewFullPass && reportTotalCount(run)]).catch(ignoreRejection);
  run.reportProgress('products', { recordCount: await countProducts(database), isComplete: true });
}

async function reportTotalCount({ gateway, reportProgress }: SyncRun): Promise<void> {
  reportProgress('products', { totalCount: await gateway.countProducts() });
}

export async function storeProductPage(
  transaction: Database,
  { items, coveredRange, nextCursor }: PulledPage<Product & { isArchived: boolean }>,
): Promise<void> {
  const [archivedProducts, products] = partition(items, ({ isArchived }) => isArchived);
  if (coveredRange) {
    await deleteMissingProducts(transaction, { ...coveredRange, keptIds: products.map(({ id }) => id) });
    await updateProductIndexes(transaction, { isLastPage: coveredRange.lastId === null });
  } else {
    const archivedIds = archivedProducts.map(({ id }) => id);
    await deleteProducts(transaction, archivedIds);
  }
  await storeProducts(transaction, products);
  await storeSetting(transaction, 'productCursor', nextCursor);
}
