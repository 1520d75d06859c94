import { useCallback } from 'react';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { LimitExceededError } from '@app/data/limits';
import { useReduxStore } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';
import { showNotice } from '@app/redux/statusSlice';

import { MessageSheet } from '../sheets/ConfirmationSheet';
import { useOpenSheet } from '../sheets/sheetContexts';

/**
 * Dispatches a user operation and offers Undo if `undoMessage` is given.
 * Returns false, after telling the user, if a limit refused the operation.
 */
type RunOperation = (operation: UnknownAction, undoMessage?: string) => boolean;

export function useRunOperation(): RunOperation {
  const { t } = useTranslation();
  const { dispatch, getState } = useReduxStore();
  const openSheet = useOpenSheet();

  return useCallback(
    (operation, undoMessage) => {
      const previousUserData = selectUserData(getState());
      try {
        dispatch(operation);
      } catch (error) {
        if (!(error instanceof LimitExceededError)) throw error;
        const message = t(`limits.${error.limitName}`, { limit: error.limit });
        openSheet(<MessageSheet title={t('limits.title')} message={message} />);
        return false;
      }

      // After an operation without effect, Undo would reverse the previous one.
      if (undoMessage && selectUserData(getState()) !== previousUserData) {
        dispatch(showNotice({ message: undoMessage, isUndoable: true }));
      }
      return true;
    },
    [dispatch, getState, openSheet, t],
  );
}
