import { z } from "zod";

/** Who runs the server. name and address are null until they are configured. */
export const operatorSchema = z.object({
  name: z.string().nullable(),
  address: z.string().nullable(),
  email: z.string(),
});
export type Operator = z.infer<typeof operatorSchema>;
