import type { UnknownAction } from '@reduxjs/toolkit';
import times from 'lodash-es/times';

import type { LimitExceededError } from '@app/data/limits';
import type { ListEntry } from '@app/redux/reducers/listItems';
import { createTestStore, MILK_ITEM } from '@test/createTestStore';
import {
  buildInventoryItem,
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildPurchase,
  type UserDataFixture,
} from '@test/factories';

import { operations } from './userDataSlice';

const listFields = { name: 'Party', imageId: 'cart' };
const amount = { quantity: 1, unit: 'pcs' } as const;

function addItem(name: string, fields?: Partial<ListEntry>) {
  const candidate = { name, defaultUnit: amount.unit };
  const entries = [{ candidate, amount, ...fields }];
  return operations.addListItems({ listId: 'weekly', entries });
}

function saveStock(name: string, quantity = 1) {
  return operations.saveInventoryItem({
    candidate: { name, defaultUnit: 'pcs' },
    fields: { quantity, unit: 'pcs', location: 'pantry' },
  });
}

/** `lastAllowedAction` takes `fixture` exactly to the limit. */
function describeLimit({
  limitName,
  limit,
  fixture,
  lastAllowedAction,
  refusedActions,
}: {
  limitName: LimitExceededError['limitName'];
  limit: number;
  fixture: UserDataFixture;
  lastAllowedAction: UnknownAction;
  refusedActions: UnknownAction[];
}) {
  describe(`at the ${limitName} limit of ${limit}`, () => {
    const { dispatch, getState } = createTestStore(fixture);

    beforeAll(() => {
      dispatch(lastAllowedAction);
    });

    it.each(refusedActions)(
      '$type ($#) names the limit and changes nothing',
      action => {
        const previousState = getState();

        expect(() => dispatch(action)).toThrow(
          expect.objectContaining({ limitName, limit }),
        );
        expect(getState()).toBe(previousState);
      },
    );
  });
}

describeLimit({
  limitName: 'products',
  limit: 10_000,
  fixture: {
    products: times(9_999, index => buildProduct({ name: `P${index}` })),
  },
  lastAllowedAction: addItem('Rice'),
  refusedActions: [
    addItem('Jam'),
    saveStock('Jam'),
    operations.addProduct({ name: 'Jam', defaultUnit: 'pcs' }),
  ],
});

describeLimit({
  limitName: 'lists',
  limit: 200,
  fixture: { lists: times(199, index => buildList({ name: `L${index}` })) },
  lastAllowedAction: operations.createList(listFields),
  refusedActions: [
    operations.createList(listFields),
    operations.duplicateList({ fields: listFields, items: [] }),
    operations.splitList({
      listId: 'l0',
      storeId: 'greenway',
      itemIds: [],
      newListFields: listFields,
    }),
  ],
});

describeLimit({
  limitName: 'itemsPerList',
  limit: 2_000,
  fixture: {
    lists: [buildList(), buildList({ name: 'Party' })],
    listItems: [
      ...times(1_999, index => buildListItem({ productId: `p${index}` })),
      buildListItem({ listId: 'party' }),
    ],
  },
  lastAllowedAction: addItem('Rice'),
  refusedActions: [
    addItem('Jam'),
    operations.moveListItems({
      listId: 'party',
      itemIds: ['party-milk'],
      targetListId: 'weekly',
    }),
  ],
});

const addPrice = operations.addPriceRecord(buildPriceRecord());
const purchase = buildPurchase();
const setPrice = operations.setPurchasePrice({
  purchaseId: purchase.id,
  price: { kind: 'unitPrice', value: 1 },
  storeId: undefined,
});

describeLimit({
  limitName: 'priceRecordsPerMonth',
  limit: 5_000,
  fixture: {
    priceRecords: times(4_999, () => buildPriceRecord()),
    purchases: [purchase],
  },
  lastAllowedAction: addPrice,
  refusedActions: [addPrice, setPrice],
});

describeLimit({
  limitName: 'priceRecords',
  limit: 200_000,
  fixture: {
    priceRecords: Array(199_999).fill(buildPriceRecord({ date: '2026-01-01' })),
    purchases: [purchase],
  },
  lastAllowedAction: addPrice,
  refusedActions: [addPrice, setPrice],
});

const excessAmount = { quantity: 1_000_000, unit: 'pcs' } as const;

describeLimit({
  limitName: 'quantity',
  limit: 1_000_000,
  fixture: {
    products: [buildProduct(), buildProduct({ name: 'Rice' })],
    listItems: [buildListItem({ quantity: 999_999 })],
    inventory: [buildInventoryItem({ productId: 'rice' })],
  },
  lastAllowedAction: saveStock('Milk', 999_999.999),
  refusedActions: [
    addItem('Milk'),
    addItem('Jam', { amount: excessAmount }),
    saveStock('Jam', 1_000_000),
    operations.updateListItem({
      itemKey: MILK_ITEM,
      amount: excessAmount,
      note: undefined,
    }),
    operations.checkItem(MILK_ITEM),
    operations.adjustStock({ productId: 'milk', difference: 0.001 }),
    operations.addToInventory({ productId: 'milk', amount }),
    operations.mergeProducts({ sourceId: 'rice', targetId: 'milk' }),
    operations.updateProduct({
      productId: 'milk',
      changes: { defaultUnit: 'g', packageSize: { quantity: 2, unit: 'g' } },
    }),
  ],
});

const excessNote = 'n'.repeat(501);

describeLimit({
  limitName: 'note',
  limit: 500,
  fixture: { listItems: [buildListItem()] },
  lastAllowedAction: addItem('Milk', { note: 'n'.repeat(500) }),
  refusedActions: [
    addItem('Milk', { note: 'Organic' }),
    addItem('Jam', { note: excessNote }),
    operations.updateListItem({ itemKey: MILK_ITEM, amount, note: excessNote }),
  ],
});
