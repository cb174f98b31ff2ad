// SCAFFOLD(report)
import type { SharingService } from "../ports/SharingService";
export const expoSharingService: SharingService = {};
