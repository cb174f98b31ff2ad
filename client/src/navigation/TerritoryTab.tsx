import { useStartRideAction } from "../features/recording/hooks/useStartRideAction";
import { TerritoryScreen } from "../features/territory/screens/TerritoryScreen";

export function TerritoryTab() {
  return <TerritoryScreen startAction={useStartRideAction()} />;
}
