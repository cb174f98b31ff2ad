import { z } from "zod";

export const weatherSchema = z.object({ tempC: z.number(), condition: z.string(), windKph: z.number() });
export type Weather = z.infer<typeof weatherSchema>;
