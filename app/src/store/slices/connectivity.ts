import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `isOnline` turns false when the network drops or a request gets no response. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { setOnline } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
