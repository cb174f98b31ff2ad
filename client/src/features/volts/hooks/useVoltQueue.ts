import { createServiceContext } from "../../../services/createServiceContext";
import type { VoltQueue } from "../VoltQueue";

export const [VoltQueueContext, useVoltQueue] = createServiceContext<VoltQueue>("VoltQueueContext");
