import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import times from 'lodash-es/times';

import { shiftDate } from '@app/data/dates';
import {
  buildList,
  buildListItem,
  buildPriceRecord,
  buildProduct,
  buildUserData,
  NOW,
} from '@test/factories';
import backupFixture from '@test/fixtures/backup-v1.json';

import { parseBackup, serializeBackup } from './backupFile';

const BACKUP_TEXT = serializeBackup(backupFixture.userData, NOW);

function parseEditedFixture(path, value, migrations) {
  const file = set(cloneDeep(backupFixture), path, value);
  return parseBackup(JSON.stringify(file), migrations);
}

function listPaths(value, path = []) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

describe('a valid backup', () => {
  it('restores the data and the creation time', () => {
    expect(parseBackup(BACKUP_TEXT)).toEqual({
      backup: { createdAt: NOW, userData: backupFixture.userData },
    });
  });

  it('restores 50,000 price records', () => {
    const dates = times(1000, index => shiftDate('2024-01-01', index));
    const userData = buildUserData({
      products: [buildProduct()],
      priceRecords: times(50_000, index =>
        buildPriceRecord({ date: dates[index % 1000], unitPrice: index / 100 }),
      ),
    });

    const { backup } = parseBackup(serializeBackup(userData, NOW));

    expect(backup.userData).toEqual(userData);
  });

  it('may start with a byte order mark', () => {
    expect(parseBackup(`\uFEFF${BACKUP_TEXT}`).backup.createdAt).toBe(NOW);
  });
});

describe('a backup of an older version', () => {
  const uppercaseLocations = tables => ({
    ...tables,
    settings: {
      ...tables.settings,
      customLocations: tables.settings.customLocations.map(name =>
        name.toUpperCase(),
      ),
    },
  });

  it('is migrated', () => {
    const { backup } = parseBackup(JSON.stringify(backupFixture), [
      uppercaseLocations,
    ]);

    expect(backup.userData.settings.customLocations).toEqual(['CELLAR']);
  });

  it('is invalid if its migration throws', () => {
    const { error } = parseEditedFixture('userData.settings', {}, [
      uppercaseLocations,
    ]);

    expect(error).toEqual({ code: 'invalidField', path: 'userData' });
  });
});

describe('a rejected file', () => {
  it.each(['', ' \r\n', '\uFEFF'])('%j is empty', text => {
    expect(parseBackup(text).error).toEqual({ code: 'empty' });
  });

  it.each(['Date,Product', '{"name":"Milk"}', '{"name":', '[]', 'null'])(
    '%j is foreign',
    text => {
      expect(parseBackup(text).error).toEqual({ code: 'foreign' });
    },
  );

  it('is truncated wherever the backup was cut', () => {
    const codes = times(
      BACKUP_TEXT.length - 1,
      index => parseBackup(BACKUP_TEXT.slice(0, index + 1)).error.code,
    );

    expect(new Set(codes)).toEqual(new Set(['truncated']));
  });

  it('is from a newer version whatever its other fields are', () => {
    const { error } = parseBackup(
      '{"format":"pennyshelf-backup","schemaVersion":99}',
    );

    expect(error).toEqual({ code: 'newerVersion', schemaVersion: 99 });
  });

  it.each([
    ['schemaVersion', 0],
    ['createdAt', 'yesterday'],
    ['userData', undefined],
    ['userData.stores', undefined],
    ['userData.inventory.milk.quantity', -1],
    ['userData.priceRecords.2026-12.1.date', '2026-12-32'],
  ])('names the invalid field %s', (path, value) => {
    const { error } = parseEditedFixture(path, value);

    expect(error).toEqual({ code: 'invalidField', path });
  });

  it('describes an inconsistency', () => {
    const { error } = parseEditedFixture('userData.stores', {});

    expect(error).toEqual({
      code: 'inconsistent',
      description: 'weekly references the missing store greenway',
    });
  });

  it.each([
    ['products', 10_000, 'products', buildProduct],
    ['lists', 200, 'lists', buildList],
    ['itemsPerList', 2_000, 'listItems', buildListItem],
    ['priceRecordsPerMonth', 5_000, 'priceRecords', buildPriceRecord],
  ])('names the exceeded limit %s', (limitName, limit, table, buildEntity) => {
    const userData = buildUserData({
      lists: [buildList()],
      products: [buildProduct()],
      [table]: times(limit + 1, index => buildEntity({ id: `id-${index}` })),
    });

    const { error } = parseBackup(serializeBackup(userData, NOW));

    expect(error).toEqual({ code: 'limitExceeded', limitName, limit });
  });
});

describe('properties', () => {
  it('returns an error for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
        expect(parseBackup(text).error).toBeDefined();
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('never throws on an arbitrary value in any field', () => {
    const paths = fc.constantFrom(...listPaths(backupFixture));
    fc.assert(
      fc.property(paths, fc.jsonValue(), (path, value) => {
        expect(() => parseEditedFixture(path, value)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
