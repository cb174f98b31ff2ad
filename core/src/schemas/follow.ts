// SCAFFOLD(friends)
import { z } from "zod";
/** The viewer's follow of another rider. */
export const followStateSchema = z.enum(["none", "pending", "accepted"]);
export type FollowState = z.infer<typeof followStateSchema>;
