// SCAFFOLD(report)
import type { DevTools } from "../../entry/DevTools";
export function SharingSection(_tools: DevTools) {
  return null;
}
