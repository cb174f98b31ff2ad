import { worker as registerTasks } from "workerpool";
import { createGzippedGpx, createGzippedPointsJson, measureRecording } from "./recordingTasks";

// The entry point of RecordingProcessPool's child processes.
registerTasks({ measureRecording, createGzippedPointsJson, createGzippedGpx });
