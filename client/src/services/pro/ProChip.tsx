import Lock from "lucide-react-native/icons/lock";
import { Chip } from "../../components/Chip";

/** Marks a row or an option that opens the Paywall. */
export function ProChip() {
  return <Chip icon={Lock} tone="volt" label="Pro" />;
}
