/** Tables by name, in the format of any schema version. */
export type RawTables = Record<string, Record<string, unknown>>;

export type Migration = (tables: RawTables) => RawTables;

/** The entry at index `n` upgrades schema version `n + 1` to `n + 2`. */
export const MIGRATIONS: readonly Migration[] = [];

/** The version of the stored data and of backup files. */
export function getSchemaVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

export class NewerSchemaError extends RangeError {}

export function migrateTables(
  tables: RawTables,
  schemaVersion: number,
  migrations = MIGRATIONS,
): RawTables {
  const maxVersion = getSchemaVersion(migrations);
  if (schemaVersion > maxVersion) {
    throw new NewerSchemaError(
      `schemaVersion ${schemaVersion} exceeds the supported maximum ${maxVersion}`,
    );
  }
  return migrations
    .slice(schemaVersion - 1)
    .reduce((migratedTables, migration) => migration(migratedTables), tables);
}
