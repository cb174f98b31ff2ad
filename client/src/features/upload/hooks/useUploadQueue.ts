import { createServiceContext } from "../../../services/createServiceContext";
import type { UploadQueue } from "../UploadQueue";

export const [UploadQueueContext, useUploadQueue] = createServiceContext<UploadQueue>("UploadQueueContext");
