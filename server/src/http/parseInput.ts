import { idParamsSchema } from "@kickwatt/core/schemas/common";
import type { Request } from "express";
import type { z } from "zod";
import { ApiError } from "./ApiError";

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Parses a request's body, query or params. Throws validation_failed with the path of each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`);
  throw new ApiError("validation_failed", issues.join("; "));
}

export function parseIdParam(request: Request): string {
  return parseInput(idParamsSchema, request.params).id;
}
