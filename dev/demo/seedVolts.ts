// SCAFFOLD(volts)
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import type { SeededRider } from "./seedRiders";
export async function seedVolts(_dependencies: Dependencies, _riders: SeededRider[]): Promise<void> {}
