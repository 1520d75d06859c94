import { migrateTables, type Migration } from './migrations';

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
