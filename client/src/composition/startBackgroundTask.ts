import { reportUnexpectedError } from "../api/backgroundRequests";
import { notifyUnreadActivity } from "../features/activity/notifyUnreadActivity";
import type { SessionManager } from "../features/auth/SessionManager";
import type { RideRecorder } from "../features/recording/RideRecorder";
import type { DeviceServices } from "../ports/DeviceServices";

interface TaskDependencies extends Pick<DeviceServices, "backgroundTask" | "push" | "crashReporter"> {
  recorder: RideRecorder;
  session: SessionManager;
}

/** Makes the background task notify the signed-in rider of new activity. restoration settles once both stores are loaded. */
export function startBackgroundTask(
  { backgroundTask, push, crashReporter, recorder, session }: TaskDependencies,
  restoration: Promise<void>,
): void {
  backgroundTask.setTaskHandler(async () => {
    await restoration;
    const state = session.store.getState();
    if (state.status !== "signedIn" || recorder.store.getState().ride) return;
    await notifyUnreadActivity(state.rider, push).catch((error: unknown) =>
      reportUnexpectedError(crashReporter, error),
    );
  });

  session.store.subscribe(({ status }) => {
    if (status === "signedOut") backgroundTask.setIsScheduled(false).catch(crashReporter.reportError);
  });
}
