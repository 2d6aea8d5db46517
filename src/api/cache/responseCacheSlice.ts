import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {compareTimes, isBefore} from '../../../core/common/time';
import {api, type Page} from '../api';
import type {
  Compliance,
  FactorTable,
  FleetReport,
  NoonReport,
  NoonReportPage,
  Profile,
  Vessel,
  Voyage,
  VoyagePage,
} from '../generated';

export interface CacheEntry<Data> {
  data: Data;
  fetchedAtMs: number;
}

/**
 * The responses that the app shows offline. They are kept outside RTK Query's own cache, which drops
 * an invalidated entry as soon as no screen subscribes to it.
 */
export interface ResponseCache {
  profile?: CacheEntry<Profile>;
  factors?: CacheEntry<FactorTable>;
  vessels?: CacheEntry<Vessel[]>;
  [key: `voyages/${string}`]: CacheEntry<VoyagePage>;
  [key: `reports/${string}`]: CacheEntry<NoonReportPage>;
  [key: `compliance/${string}`]: CacheEntry<Compliance>;
  [key: `fleetReport/${string}`]: CacheEntry<FleetReport>;
}

interface FulfilledQuery {
  payload: unknown;
  meta: {startedTimeStamp: number; fulfilledTimeStamp: number};
}

function storeResponse(
  state: ResponseCache,
  key: keyof ResponseCache,
  query: FulfilledQuery,
): void {
  const entry = original(state)?.[key];
  const fetchedAtMs = query.meta.startedTimeStamp;
  // A response may lack a change that was made to the entry while the request was in flight.
  const isOutdated =
    entry && fetchedAtMs < entry.fetchedAtMs && entry.fetchedAtMs <= query.meta.fulfilledTimeStamp;
  if (!isOutdated) {
    const data = copyWithStructuralSharing(entry?.data, query.payload);
    Object.assign(state, {[key]: {data, fetchedAtMs}});
  }
}

/** Puts `item` into a newest-first page, unless it belongs to one of the following pages. */
function upsertPageItem<Item extends {id: string}>(
  entry: CacheEntry<Page<Item>> | undefined,
  {data: item, fetchedAtMs}: CacheEntry<Item>,
  getTime: (item: Item) => string,
): void {
  if (!entry) {
    return;
  }
  const page = entry.data;
  const lastItem = page.items.at(-1);
  const items = page.items.filter(({id}) => id !== item.id);
  if (!page.nextCursor || !lastItem || !isBefore(getTime(item), getTime(lastItem))) {
    items.push(item);
  }
  page.items = items.sort((left, right) => compareTimes(getTime(right), getTime(left)));
  entry.fetchedAtMs = fetchedAtMs;
}

const initialState: ResponseCache = {};
const {endpoints} = api;

export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    cacheReport(state, {payload}: PayloadAction<CacheEntry<NoonReport>>) {
      const entry = state[`reports/${payload.data.vesselId}`];
      upsertPageItem(entry, payload, report => report.reportTime);
    },
    cacheVoyage(state, {payload}: PayloadAction<CacheEntry<Voyage>>) {
      const entry = state[`voyages/${payload.data.vesselId}`];
      upsertPageItem(entry, payload, voyage => voyage.departureTime);
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(endpoints.getProfile.matchFulfilled, (state, action) => {
        const previousCompanyId = state.profile?.data.membership?.companyId;
        if (previousCompanyId && previousCompanyId !== action.payload.membership?.companyId) {
          // A removed member keeps none of the company's data.
          return {profile: {data: action.payload, fetchedAtMs: action.meta.fulfilledTimeStamp}};
        }
        return storeResponse(state, 'profile', action);
      })
      .addMatcher(endpoints.listFactors.matchFulfilled, (state, action) => {
        storeResponse(state, 'factors', action);
      })
      .addMatcher(endpoints.listVessels.matchFulfilled, (state, action) => {
        storeResponse(state, 'vessels', action);
      })
      .addMatcher(endpoints.createVessel.matchFulfilled, (state, {payload, meta}) => {
        // Vessel Detail opens before the list is fetched again.
        const otherVessels = state.vessels?.data.filter(({id}) => id !== payload.id) ?? [];
        state.vessels = {data: [...otherVessels, payload], fetchedAtMs: meta.fulfilledTimeStamp};
      })
      .addMatcher(endpoints.listVoyages.matchFulfilled, (state, action) => {
        storeResponse(state, `voyages/${action.meta.arg.originalArgs.vessel}`, action);
      })
      .addMatcher(endpoints.listNoonReports.matchFulfilled, (state, action) => {
        const {vessel, year, before} = action.meta.arg.originalArgs;
        if (year === undefined && before === undefined) {
          storeResponse(state, `reports/${vessel}`, action);
        }
      })
      .addMatcher(endpoints.getCompliance.matchFulfilled, (state, action) => {
        const {vesselId, year} = action.payload;
        storeResponse(state, `compliance/${vesselId}/${year}`, action);
      })
      .addMatcher(endpoints.getFleetReport.matchFulfilled, (state, action) => {
        storeResponse(state, `fleetReport/${action.payload.year}`, action);
      });
  },
});

export const {cacheReport, cacheVoyage} = responseCacheSlice.actions;
