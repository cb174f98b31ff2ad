import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../../../components/showToast";
import { useServices } from "../../../../services/useServices";
import { selectDirectionEndpoints } from "../core/directionEndpoints";

/** mutate(route) opens directions along a route in an external map app. */
export function useOpenInMapApp() {
  const { t } = useTranslation(["share", "common"]);
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (route: readonly Coordinate[]) => {
      const endpoints = selectDirectionEndpoints(route);
      if (!endpoints) throw new Error(`A route of ${route.length} coordinates has no two distinct points`);
      await sharing.openMapApp({
        ...endpoints,
        labels: {
          title: t("mapApp.destination"),
          dialogTitle: t("mapApp.open"),
          dialogMessage: t("mapApp.explanation"),
          cancelText: t("common:cancel"),
        },
      });
    },
    onError: showErrorToast,
  });
}
