import type { PayloadAction } from '@reduxjs/toolkit';

import type { UserData } from '@app/data/entities';

interface Operation<Input, Payload> {
  prepare(input: Input): { payload: Payload };
  reducer(userData: UserData, action: PayloadAction<Payload>): UserData | void;
}

/**
 * Defines one user operation. `createPayload` adds the ids and timestamps, so
 * that `applyPayload`, which mutates an Immer draft, stays deterministic.
 */
export function defineOperation<Input, Payload>(
  createPayload: (input: Input) => Payload,
  applyPayload: (userData: UserData, payload: Payload) => UserData | void,
): Operation<Input, Payload> {
  return {
    prepare: input => ({ payload: createPayload(input) }),
    reducer: (userData, action) => applyPayload(userData, action.payload),
  };
}

export function getTimestamp(): string {
  return new Date().toISOString();
}
