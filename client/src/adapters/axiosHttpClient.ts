import axios from "axios";
import { NetworkError, type HttpClient } from "../ports/HttpClient";

const REQUEST_TIMEOUT_MS = 10_000;

export function createAxiosHttpClient(serverUrl: string): HttpClient {
  const client = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  return {
    async sendRequest({ method, path, query, body, sessionToken }) {
      const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
      try {
        const response = await client.request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          headers,
        });
        return { status: response.status, body: response.data };
      } catch (error) {
        // The AxiosError is not kept as the cause, because it holds the token and the request body.
        throw axios.isAxiosError(error)
          ? new NetworkError(`${method} ${path} failed with ${error.code}`)
          : error;
      }
    },
  };
}
