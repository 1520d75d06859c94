import { migrateTables, type Migration, NewerSchemaError } from './migrations';

const migrations: Migration[] = [
  tables => ({ ...tables, addedInVersion2: {} }),
  tables => ({ ...tables, addedInVersion3: {} }),
];

it.each([
  [1, ['addedInVersion2', 'addedInVersion3']],
  [2, ['addedInVersion3']],
  [3, []],
])(
  'runs the migrations after schemaVersion %d in order',
  (schemaVersion, expectedTableNames) => {
    const tables = migrateTables({}, schemaVersion, migrations);

    expect(Object.keys(tables)).toEqual(expectedTableNames);
  },
);

it('rejects a schemaVersion above the supported maximum', () => {
  expect(() => migrateTables({}, 4, migrations)).toThrow(NewerSchemaError);
});
