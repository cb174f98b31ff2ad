import { createServiceContext } from "../../../services/createServiceContext";
import type { RideRecorder } from "../RideRecorder";

export const [RecorderContext, useRecorder] = createServiceContext<RideRecorder>("RecorderContext");
