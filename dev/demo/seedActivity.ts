// SCAFFOLD(activity)
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import type { SeededRider } from "./seedRiders";
export async function seedActivity(_dependencies: Dependencies, _riders: SeededRider[]): Promise<void> {}
