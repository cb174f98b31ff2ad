// SCAFFOLD(garage)
export type PhotoService = object;
