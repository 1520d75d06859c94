import type { Product, UserData } from '@app/data/entities';
import { assertCountWithinLimit } from '@app/data/limits';
import {
  createProduct,
  findProductByName,
  type ProductCandidate,
} from '@app/data/products';
import { getTableKeys } from '@app/data/tableEntries';
import { getNameKey } from '@app/data/text';

import { readDraft } from './readDraft';

type ProductResolver = (
  candidate: ProductCandidate,
  newProductId: string,
) => Product | undefined;

export function findBarcodeOwners(
  products: Record<string, Product>,
  barcodes: readonly string[] = [],
): Product[] {
  if (barcodes.length === 0) return [];
  return Object.values(products).filter(product =>
    product.barcodes.some(barcode => barcodes.includes(barcode)),
  );
}

/**
 * The resolver returns a candidate's mutable product: found by id, barcode or
 * name, or created. One resolver serves all candidates of an operation.
 */
export function createProductResolver(userData: UserData): ProductResolver {
  const savedProducts = readDraft(userData.products);
  const createdProducts = new Map<string, Product>();
  let savedCount: number | undefined;

  return (candidate, newProductId) => {
    const savedId =
      candidate.id ??
      findBarcodeOwners(savedProducts, candidate.barcodes)[0]?.id ??
      findProductByName(savedProducts, candidate.name)?.id;
    if (savedId) return userData.products[savedId];

    const nameKey = getNameKey(candidate.name);
    const product =
      createdProducts.get(nameKey) ?? createProduct(candidate, newProductId);
    createdProducts.set(nameKey, product);
    savedCount ??= getTableKeys(savedProducts).length;
    assertCountWithinLimit('products', savedCount + createdProducts.size);
    userData.products[product.id] = product;
    return product;
  };
}
