import { worker as registerTasks } from "workerpool";
import { createGzippedGpx, createGzippedPointsJson, measureRecording } from "./recordingTasks";

// The entry point of RecordingProcessPool's child processes.
registerTasks({ measureRecording, createGzippedPointsJson, createGzippedGpx });

// Ctrl-C and systemd signal the children too, while the parent still needs their results. They exit with the parent.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
