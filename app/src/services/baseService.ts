import { buildCreateApi, coreModule, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import type {
  CallName,
  DownloadName,
  Input,
  Output,
  UploadName,
} from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import { isConnectionFailure, type Failure, type FailureCode } from '../api/requestError';
import { showErrorToast } from '../components/common/toasts';
import type { LocalFile } from '../device/device';
import { hooksModule } from './baseHooks';
import { baseQuery } from './baseQuery';

/**
 * The only cache tag. Almost every write moves figures on several screens, so each write refetches
 * all mounted queries instead of keeping a list of what it affects.
 */
const RECORDS_TAG = 'Records';

const RECORD_RETENTION_SECONDS = 600;
const TRANSIENT_RETENTION_SECONDS = 30;

/**
 * A list's later pages are not stored offline, where they would crowd out other data. A refetch
 * drops them, because it requests the pages one after the other.
 */
export const MAX_CACHED_PAGE_COUNT = 10;

const createApi = buildCreateApi(coreModule(), hooksModule);

export const baseService = createApi({
  reducerPath: 'service',
  baseQuery,
  tagTypes: [RECORDS_TAG],
  keepUnusedDataFor: RECORD_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Returns the action that refetches every mounted query. */
export function invalidateRecords() {
  return baseService.util.invalidateTags([RECORDS_TAG]);
}

type Builder = EndpointBuilder<typeof baseQuery, typeof RECORDS_TAG, 'service'>;

/** The argument can be left out if the endpoint has no required input. */
type Argument<Name extends CallName> =
  Partial<Input<Name>> extends Input<Name> ? Input<Name> | void : Input<Name>;

interface PageParam {
  pageIndex: number;
  cursor?: string;
}

interface WriteOptions {
  /** Errors that the caller answers with a follow-up question. Every other error shows a toast. */
  handledCodes?: FailureCode[];
  /** False for a call that changes no records, such as a preview. */
  changesRecords?: boolean;
}

interface UploadArgument<Name extends UploadName> {
  file: LocalFile;
  input?: Input<Name>;
  onProgress?: (fraction: number) => void;
}

function createReadRequest(name: CallName, input: object) {
  const isSearch = 'q' in input && Boolean(input.q);
  return { name, input, isAvailableOffline: !isSearch };
}

function createWriteOptions({ handledCodes = [], changesRecords = true }: WriteOptions) {
  return {
    // A rejection often means that the screen is out of date, so it refetches too.
    invalidatesTags: (_result: unknown, failure?: Failure) =>
      changesRecords && !(failure && isConnectionFailure(failure)) ? ([RECORDS_TAG] as const) : [],
    transformErrorResponse(failure: Failure) {
      if (!handledCodes.includes(failure.code)) showErrorToast(failure);
      return failure;
    },
  };
}

/** A read that is refetched after writes and, unless it has a search term `q`, works offline. */
export function defineQuery<Name extends CallName>(build: Builder, name: Name) {
  return build.query<Output<Name>, Argument<Name>>({
    query: input => createReadRequest(name, { ...input }),
    providesTags: [RECORDS_TAG],
  });
}

/** A read that is neither stored offline nor refetched after writes: pictures and lookups. */
export function defineTransientQuery<Name extends CallName>(build: Builder, name: Name) {
  return build.query<Output<Name>, Argument<Name>>({
    query: input => ({ name, input: { ...input } }),
    keepUnusedDataFor: TRANSIENT_RETENTION_SECONDS,
  });
}

/** Like defineQuery(), for an endpoint that returns a Page. Pass its hook's result to <PagedList>. */
export function defineList<Name extends CallName>(build: Builder, name: Name) {
  return build.infiniteQuery<Output<Name>, Input<Name>, PageParam>({
    query({ queryArg, pageParam: { pageIndex, ...cursorInput } }) {
      const input = { ...queryArg, ...cursorInput };
      return pageIndex < MAX_CACHED_PAGE_COUNT ? createReadRequest(name, input) : { name, input };
    },
    infiniteQueryOptions: {
      initialPageParam: { pageIndex: 0 },
      getNextPageParam(lastPage, pages) {
        const cursor = (lastPage as Page<unknown>).nextCursor;
        return cursor ? { pageIndex: pages.length, cursor } : undefined;
      },
    },
    onQueryStarted(_input, { getCacheEntry, updateCachedData }) {
      // RTK Query types this entry without the flags of an infinite query.
      const { data, ...flags } = getCacheEntry();
      if ('isFetchingNextPage' in flags && flags.isFetchingNextPage) return;
      if (!data || data.pages.length <= MAX_CACHED_PAGE_COUNT) return;
      updateCachedData(() => ({
        pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }));
    },
    providesTags: [RECORDS_TAG],
  });
}

export function defineMutation<Name extends CallName>(
  build: Builder,
  name: Name,
  options: WriteOptions = {},
) {
  return build.mutation<Output<Name>, Argument<Name>>({
    query: input => ({ name, input: { ...input } }),
    ...createWriteOptions(options),
  });
}

export function defineUpload<Name extends UploadName>(
  build: Builder,
  name: Name,
  options: WriteOptions = {},
) {
  return build.mutation<Output<Name>, UploadArgument<Name>>({
    query: ({ input, ...upload }) => ({ name, input: { ...input }, ...upload }),
    ...createWriteOptions(options),
  });
}

/** Pass the mutation's trigger to useShareDownload(). */
export function defineDownload<Name extends DownloadName>(build: Builder, name: Name) {
  return build.mutation<LocalFile, Input<Name>>({
    query: input => ({ name, input }),
    ...createWriteOptions({ changesRecords: false }),
  });
}
