import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {QueueItem} from './queueItems';

interface QueueState {
  items: readonly QueueItem[];
  sendingItemIds: readonly string[];
}

const initialState: QueueState = {items: [], sendingItemIds: []};

/** A read-only view of the `SyncQueue` and its worker, for screens. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    setQueueItems: (state, {payload}: PayloadAction<readonly QueueItem[]>) => ({
      ...state,
      items: payload,
    }),
    setSendingItemIds(state, {payload}: PayloadAction<string[]>) {
      state.sendingItemIds = payload;
    },
  },
  selectors: {
    selectQueueItems: state => state.items,
    selectQueueItem: (state, id: string) => state.items.find(item => item.id === id),
    selectIsSending: (state, id: string) => state.sendingItemIds.includes(id),
    /** Counts the reports and voyages of `vesselId`, or of all vessels when it is omitted. */
    selectUnsentRecordCount: (state, vesselId?: string) =>
      state.items.filter(item => item.kind !== 'photo' && (!vesselId || item.vesselId === vesselId))
        .length,
  },
});

export const {setQueueItems, setSendingItemIds} = queueSlice.actions;
export const {selectQueueItems, selectQueueItem, selectIsSending, selectUnsentRecordCount} =
  queueSlice.selectors;
