import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import type {ApiClient, ApiRequest} from './ApiClient';
import type {Failure} from './failure';

/** The store passes the session's `ApiClient` as the extra argument of its thunks. */
const sendQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (request, {extra, dispatch}) => {
  const result = await (extra as ApiClient).sendRequest(request);
  if (result.error?.code === 'forbidden') {
    // The user's role or membership may have changed.
    dispatch(baseApi.util.invalidateTags(['Profile']));
  }
  return result;
};

export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: ['ServerData', 'Profile'],
  endpoints: () => ({}),
});
