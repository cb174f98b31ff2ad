// SCAFFOLD(garage)
import type { DevTools } from "../../entry/DevTools";
export function PhotoSection(_tools: DevTools) {
  return null;
}
