import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { RECORD_KINDS } from '@/domain/records/schema';
import type { Services } from '@/services/createServices';
import type { ChangeTopic } from '@/services/database/database';
import { describeError } from '@/services/errors';

/** `message` is in the user's words. */
interface QueryError {
  message: string;
}

type ServiceCall = (services: Services) => Promise<unknown>;

const runServiceCall: BaseQueryFn<ServiceCall, unknown, QueryError> = async (call, { extra }) => {
  const getServices = extra as () => Services;
  try {
    return { data: await call(getServices()) };
  } catch (error) {
    return { error: { message: describeError(error) } };
  }
};

const CHANGE_TOPICS: ChangeTopic[] = [...RECORD_KINDS, 'autosave', 'counter', 'settings', 'sync'];

/**
 * The cache of service reads. An endpoint's `query` returns a function of `Services`, and its tags
 * are change topics, which each database commit invalidates.
 */
export const servicesApi = createApi({
  baseQuery: runServiceCall,
  tagTypes: CHANGE_TOPICS,
  endpoints: () => ({}),
});
