import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { Tone, TonePlayer } from "../ports/TonePlayer";

const TONE_ASSETS: Record<Tone, number> = {
  pause: require("../../assets/tones/pause.wav"),
  resume: require("../../assets/tones/resume.wav"),
  split: require("../../assets/tones/split.wav"),
  alert: require("../../assets/tones/alert.wav"),
};

/** Leaves the audio session untouched until the first tone. */
export function createExpoTonePlayer(): TonePlayer {
  // A player that is garbage-collected stops.
  const players: Partial<Record<Tone, AudioPlayer>> = {};
  return {
    async playTone(tone) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "duckOthers",
      });
      await players[tone]?.seekTo(0);
      players[tone] ??= createAudioPlayer(TONE_ASSETS[tone]);
      players[tone].play();
    },
  };
}
