// SCAFFOLD(report)
export type SharingService = object;
