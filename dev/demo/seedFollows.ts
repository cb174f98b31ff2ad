// SCAFFOLD(friends)
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import type { SeededRider } from "./seedRiders";
export async function seedFollows(_dependencies: Dependencies, _riders: SeededRider[]): Promise<void> {}
