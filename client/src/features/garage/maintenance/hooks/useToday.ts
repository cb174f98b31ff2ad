import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import moment from "moment";
import { useNowMs } from "../../../../hooks/useNowMs";

/** The phone's date as YYYY-MM-DD. With it, a cached item becomes due while the phone is offline. */
export function useToday(): string {
  return moment(useNowMs(MINUTE_MS)).format(moment.HTML5_FMT.DATE);
}
