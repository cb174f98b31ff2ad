import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** The id of what a form creates. It lasts as long as the form, so a retry after a lost response adds no duplicate. */
export function useCreationId(): string {
  const [id] = useState(randomUUID);
  return id;
}
