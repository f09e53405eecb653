import { useQueryClient } from "@tanstack/react-query";

/** Returns a function that refetches every query that has an enabled observer. */
export function useRefetchAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: "active" });
}
