/** The part of an RTK Query hook's result that `QueryView` reads. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}
