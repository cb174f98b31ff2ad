/** Work that the system runs from time to time while the app is closed. */
export interface BackgroundTask {
  /** Call it while the entry module loads: the system can start the process only to run handler. */
  setTaskHandler(handler: () => Promise<void>): void;
  /** The setting survives a restart. */
  setIsScheduled(isScheduled: boolean): Promise<void>;
}
