// SCAFFOLD(friends)
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
export function startFollowResponder(_dependencies: Dependencies): void {}
