import CircleAlert from "lucide-react-native/icons/circle-alert";
import { getErrorMessage } from "../api/errorMessages";
import { Notice } from "./Notice";

/** Shows why an action failed. Renders nothing for a null error. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice icon={CircleAlert} tone="error" message={getErrorMessage(error)} />;
}
