import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { expect, test, vi } from "vitest";
import type { HttpClient } from "../ports/HttpClient";
import { ApiClient } from "./ApiClient";

const REQUEST = { method: "GET", path: "/profile" } as const;

const unauthenticatedHttp: HttpClient = {
  sendRequest: async () => ({ status: 401, body: { error: { code: "unauthenticated", message: "" } } }),
};

test("reports a 401 for the current token", async () => {
  const onUnauthenticated = vi.fn();
  const api = new ApiClient(unauthenticatedHttp, { sessionToken: "first-token", onUnauthenticated });

  await expect(api.sendRequest(emptyResponseSchema, REQUEST)).rejects.toThrow("HTTP 401");

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test("does not report a 401 for a token that was replaced while its request was in flight", async () => {
  const onUnauthenticated = vi.fn();
  const api = new ApiClient(unauthenticatedHttp, { sessionToken: "first-token", onUnauthenticated });
  const response = api.sendRequest(emptyResponseSchema, REQUEST);

  api.replaceToken("second-token");

  await expect(response).rejects.toThrow("HTTP 401");
  expect(onUnauthenticated).not.toHaveBeenCalled();
});
