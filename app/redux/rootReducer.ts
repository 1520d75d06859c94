import {
  combineReducers,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { UserData } from '@app/data/entities';

import { lookupCacheReducer } from './lookupCacheSlice';
import { type Status, statusReducer } from './statusSlice';
import { userDataReducer } from './userDataSlice';

const persistedReducer = combineReducers({
  userData: userDataReducer,
  lookupCache: lookupCacheReducer,
});

export type PersistedState = ReturnType<typeof persistedReducer>;

export interface RootState {
  persisted: PersistedState;
  status: Status;
  /** The user data before the last operation. */
  undoSnapshot?: UserData;
}

export const undoOperation = createAction('undoOperation');

/** Makes `action` part of the previous operation, so one Undo reverses both. */
export function continueOperation(action: UnknownAction): UnknownAction {
  return { ...action, isContinuation: true };
}

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const persisted = persistedReducer(state?.persisted, action);
  const status = statusReducer(state?.status, action);

  if (undoOperation.match(action) && state?.undoSnapshot) {
    return {
      persisted: { ...persisted, userData: state.undoSnapshot },
      status: { ...status, notice: undefined },
    };
  }

  const previousUserData = state?.persisted.userData;
  if (persisted.userData !== previousUserData && !action.isContinuation) {
    return {
      persisted,
      status: { ...status, notice: undefined },
      undoSnapshot: previousUserData,
    };
  }

  return { persisted, status, undoSnapshot: state?.undoSnapshot };
}
