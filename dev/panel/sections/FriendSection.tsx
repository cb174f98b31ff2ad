// SCAFFOLD(volts)
import type { DevTools } from "../../entry/DevTools";
export function FriendSection(_tools: DevTools) {
  return null;
}
