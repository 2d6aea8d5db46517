import type {ApiRequest} from './ApiClient';
import {
  type AuditPage,
  generatedApi,
  type ListAuditEntriesApiArg,
  type ListNoonReportsApiArg,
  type ListVoyagesApiArg,
  type NoonReportPage,
  type VoyagePage,
} from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedEndpoint {
  query: (input: {queryArg: {cursor?: string}; pageParam: string | null}) => ApiRequest;
  providesTags: ['ServerData'];
  infiniteQueryOptions: {
    initialPageParam: null;
    getNextPageParam: (page: Page<unknown>) => string | null;
  };
}

/** The list starts at the argument's `cursor`, or at the newest item without one. */
function definePagedEndpoint(url: string): PagedEndpoint {
  return {
    query: ({queryArg, pageParam}) => ({
      url,
      params: {...queryArg, cursor: pageParam ?? queryArg.cursor},
    }),
    providesTags: ['ServerData'],
    infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
  };
}

export const api = generatedApi
  .enhanceEndpoints({endpoints: {getProfile: {providesTags: ['ServerData', 'Profile']}}})
  .injectEndpoints({
    endpoints: build => ({
      listNoonReportPages: build.infiniteQuery<
        NoonReportPage,
        ListNoonReportsApiArg,
        string | null
      >(definePagedEndpoint('/noon-reports')),
      listVoyagePages: build.infiniteQuery<VoyagePage, ListVoyagesApiArg, string | null>(
        definePagedEndpoint('/voyages'),
      ),
      listAuditPages: build.infiniteQuery<AuditPage, ListAuditEntriesApiArg, string | null>(
        definePagedEndpoint('/audit'),
      ),
    }),
  });

export const {
  useListNoonReportPagesInfiniteQuery,
  useListVoyagePagesInfiniteQuery,
  useListAuditPagesInfiniteQuery,
} = api;
