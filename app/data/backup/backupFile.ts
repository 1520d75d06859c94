import { z } from 'zod';

import { type UserData, userDataSchema } from '@app/data/entities';
import {
  getSchemaVersion,
  migrateTables,
  MIGRATIONS,
  type RawTables,
} from '@app/data/migrations';

import { type ExceededLimit, findExceededLimit } from './findExceededLimit';
import { findInconsistency } from './findInconsistency';

export interface Backup {
  createdAt: string;
  userData: UserData;
}

export type BackupError =
  | { code: 'empty' | 'truncated' | 'foreign' }
  | { code: 'newerVersion'; schemaVersion: number }
  /** `path` is dotted, such as `userData.products.milk.name`. */
  | { code: 'invalidField'; path: string }
  | { code: 'inconsistent'; description: string }
  | ({ code: 'limitExceeded' } & ExceededLimit);

export type BackupResult =
  | { backup: Backup; error?: undefined }
  | { backup?: undefined; error: BackupError };

const FORMAT_NAME = 'pennyshelf-backup';
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });
const contentSchema = z.object({
  createdAt: z.iso.datetime(),
  userData: z.record(z.string(), z.record(z.string(), z.unknown())),
});

/** `timestamp` is as `Date.prototype.toISOString` writes it. */
export function serializeBackup(userData: UserData, timestamp: string): string {
  return JSON.stringify({
    // First, so that a truncated file is still recognized as a backup.
    format: FORMAT_NAME,
    schemaVersion: getSchemaVersion(),
    createdAt: timestamp,
    userData,
  });
}

function reportInvalidJson(json: string): BackupResult {
  if (json === '') return { error: { code: 'empty' } };

  const isBackup =
    FILE_PREFIX.startsWith(json) || json.includes(`"${FORMAT_NAME}"`);
  return { error: { code: isBackup ? 'truncated' : 'foreign' } };
}

function reportInvalidField(
  { issues }: z.ZodError,
  parentPath: string[] = [],
): BackupResult {
  const path = [...parentPath, ...(issues[0]?.path ?? [])].join('.');
  return { error: { code: 'invalidField', path } };
}

function validateTables(tables: RawTables, createdAt: string): BackupResult {
  const { data: userData, error } = userDataSchema.safeParse(tables);
  if (error) return reportInvalidField(error, ['userData']);

  const exceededLimit = findExceededLimit(userData);
  if (exceededLimit)
    return { error: { code: 'limitExceeded', ...exceededLimit } };

  const description = findInconsistency(userData);
  if (description) return { error: { code: 'inconsistent', description } };

  return { backup: { createdAt, userData } };
}

/** Migrates and validates a backup file. Never throws. */
export function parseBackup(
  text: string,
  migrations = MIGRATIONS,
): BackupResult {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let file: unknown;
  try {
    file = JSON.parse(json);
  } catch {
    return reportInvalidJson(json);
  }
  if (!formatSchema.safeParse(file).success)
    return { error: { code: 'foreign' } };

  // A newer version may have changed every other field, so this is read first.
  const version = versionSchema.safeParse(file);
  if (version.error) return reportInvalidField(version.error);
  const { schemaVersion } = version.data;
  if (schemaVersion > getSchemaVersion(migrations))
    return { error: { code: 'newerVersion', schemaVersion } };

  const content = contentSchema.safeParse(file);
  if (content.error) return reportInvalidField(content.error);

  let tables: RawTables;
  try {
    tables = migrateTables(content.data.userData, schemaVersion, migrations);
  } catch {
    // A migration assumes valid tables of its own version.
    return { error: { code: 'invalidField', path: 'userData' } };
  }
  return validateTables(tables, content.data.createdAt);
}
