import { current, type Draft, isDraft } from '@reduxjs/toolkit';

/** The plain value of a draft. Iterating a draft creates a proxy per element. */
export function readDraft<Value>(value: Value): Value {
  return isDraft(value) ? current(value as Draft<Value>) : value;
}
