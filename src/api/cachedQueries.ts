import type {ResponseCache} from './cache/responseCacheSlice';
import type {QueryError} from './failure';
import {
  type Compliance,
  type FactorTable,
  type FleetReport,
  type NoonReportPage,
  type Profile,
  useGetComplianceQuery,
  useGetFleetReportQuery,
  useGetProfileQuery,
  useListFactorsQuery,
  useListNoonReportsQuery,
  useListVesselsQuery,
  useListVoyagesQuery,
  type Vessel,
  type VoyagePage,
} from './generated';
import {useAppSelector} from '../utils/storeHooks';

/** The number of a vessel's newest reports, and of its newest voyages, that are kept offline. */
export const RECENT_ITEM_COUNT = 40;

/** `data` is the last response, from this run or an earlier one. `error` is the last failure. */
export interface QueryState<Data> {
  data: Data | undefined;
  error?: QueryError;
}

/** Subscribes to the error alone, so that a background refresh with no change renders nothing. */
const ERROR_ONLY = {selectFromResult: ({error}: {error?: QueryError}) => ({error})};

function useCachedResponse<Data>(
  {error}: {error?: QueryError},
  selectEntry: (cache: ResponseCache) => {data: Data} | undefined,
): QueryState<Data> {
  return {data: useAppSelector(state => selectEntry(state.responseCache)?.data), error};
}

export function useProfile(): QueryState<Profile> {
  return useCachedResponse(useGetProfileQuery(undefined, ERROR_ONLY), cache => cache.profile);
}

export function useFactorTable(): QueryState<FactorTable> {
  return useCachedResponse(useListFactorsQuery(undefined, ERROR_ONLY), cache => cache.factors);
}

export function useVessels(): QueryState<Vessel[]> {
  return useCachedResponse(useListVesselsQuery(undefined, ERROR_ONLY), cache => cache.vessels);
}

export function useVessel(vesselId: string): QueryState<Vessel> {
  const {error, isFetching} = useListVesselsQuery(undefined, {
    selectFromResult: ({data, error, isFetching}) => ({
      error,
      isFetching: isFetching && !data?.some(({id}) => id === vesselId),
    }),
  });
  const vessel = useAppSelector(state =>
    state.responseCache.vessels?.data.find(({id}) => id === vesselId),
  );
  return {data: vessel, error: error ?? (vessel || isFetching ? undefined : {code: 'not_found'})};
}

export function useRecentVoyages(vesselId: string): QueryState<VoyagePage> {
  return useCachedResponse(
    useListVoyagesQuery({vessel: vesselId, limit: RECENT_ITEM_COUNT}, ERROR_ONLY),
    cache => cache[`voyages/${vesselId}`],
  );
}

export function useRecentReports(vesselId: string): QueryState<NoonReportPage> {
  return useCachedResponse(
    useListNoonReportsQuery({vessel: vesselId, limit: RECENT_ITEM_COUNT}, ERROR_ONLY),
    cache => cache[`reports/${vesselId}`],
  );
}

export function useCompliance(vesselId: string, year: number): QueryState<Compliance> {
  return useCachedResponse(
    useGetComplianceQuery({vessel: vesselId, year}, ERROR_ONLY),
    cache => cache[`compliance/${vesselId}/${year}`],
  );
}

export function useFleetReport(year: number): QueryState<FleetReport> {
  return useCachedResponse(
    useGetFleetReportQuery({year}, ERROR_ONLY),
    cache => cache[`fleetReport/${year}`],
  );
}

export type FuelNameLookup = (fuelType: string) => string;

/** Returns a function that gives a fuel's display name, such as "MDO/MGO" for `MDO_MGO`. */
export function useFuelNames(): FuelNameLookup {
  const factors = useAppSelector(state => state.responseCache.factors?.data.factors);
  return fuelType => factors?.find(factor => factor.fuelType === fuelType)?.name ?? fuelType;
}
