import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useServices } from "@/providers/ServicesContext";
import { setSearchSort, updateSearchArea, useSearchAreaStore } from "@/stores/searchStore";

type LocationFailure = "denied" | "failed";

export interface NearMe {
  /** False while the permission is unknown or denied. */
  isAvailable: boolean;
  isActive: boolean;
  isLocating: boolean;
  failure: LocationFailure | null;
  toggleNearMe(): void;
  dismissFailure(): void;
}

export function useNearMe(): NearMe {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isActive = useSearchAreaStore((area) => area.position !== null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  // A query, so that it is read again on return from Settings.
  const { data: permission } = useQuery({
    queryKey: queryKeys.locationPermission,
    queryFn: () => location.getPermissionStatus(),
    networkMode: "always",
  });

  useEffect(() => {
    if (permission === "denied") updateSearchArea({ position: null });
  }, [permission]);

  const { mutate: requestPosition, isPending } = useMutation({
    async mutationFn() {
      const status = await location.requestPermission();
      queryClient.setQueryData(queryKeys.locationPermission, status);
      return status === "granted" ? location.getCurrentPosition() : null;
    },
  });

  function toggleNearMe(): void {
    setFailure(null);
    if (isActive) return updateSearchArea({ position: null });

    requestPosition(undefined, {
      onSuccess(position) {
        if (!position) return setFailure("denied");
        updateSearchArea({ position, bounds: null });
        setSearchSort("distance");
      },
      onError: () => setFailure("failed"),
    });
  }

  return {
    isAvailable: permission !== undefined && permission !== "denied",
    isActive,
    isLocating: isPending,
    failure,
    toggleNearMe,
    dismissFailure: () => setFailure(null),
  };
}
