import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Notice {
  message: string;
  isUndoable: boolean;
}

export interface Status {
  notice?: Notice;
  hasWriteFailure: boolean;
}

const initialState: Status = { hasWriteFailure: false };

const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    showNotice(status, { payload }: PayloadAction<Notice>) {
      status.notice = payload;
    },
    dismissNotice(status) {
      status.notice = undefined;
    },
    setWriteFailure(status, { payload }: PayloadAction<boolean>) {
      status.hasWriteFailure = payload;
    },
  },
});

export const { showNotice, dismissNotice, setWriteFailure } =
  statusSlice.actions;
export const statusReducer = statusSlice.reducer;
