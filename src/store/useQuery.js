import { useMemo } from "react";

import { useAppStore } from "./useAppStore";

/** Returns `services[name](argument)`, read again after each change to the data. */
export function useQuery(name, argument) {
  const queries = useAppStore((state) => state.queries);
  return useMemo(() => queries[name](argument), [queries, name, argument]);
}

/** Like useQuery, for a result with a running duration: it is also read again each minute. */
export function useLiveQuery(name, argument) {
  useAppStore((state) => state.now);
  return useAppStore((state) => state.queries)[name](argument);
}
