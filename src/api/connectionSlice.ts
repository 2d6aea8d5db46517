import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isReachable: true},
  reducers: {
    setReachability(state, {payload}: PayloadAction<boolean>) {
      state.isReachable = payload;
    },
  },
  selectors: {
    /** Whether the server answered the last request. A ship's Wi-Fi can be up while its link is down. */
    selectIsReachable: state => state.isReachable,
  },
});

export const {setReachability} = connectionSlice.actions;
export const {selectIsReachable} = connectionSlice.selectors;
