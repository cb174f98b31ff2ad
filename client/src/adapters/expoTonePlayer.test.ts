import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createExpoTonePlayer } from "./expoTonePlayer";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let playerCalls: string[];

beforeEach(() => {
  jest.clearAllMocks();
  playerCalls = [];
  createAudioPlayer.mockImplementation(() => {
    playerCalls.push("create");
    return {
      play: () => playerCalls.push("play"),
      seekTo: async (seconds: number) => playerCalls.push(`seekTo ${seconds}`),
    };
  });
});

test("plays in the background and lowers other audio", async () => {
  await createExpoTonePlayer().playTone("pause");
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
});

test("rewinds the same player for a repeated tone", async () => {
  const tonePlayer = createExpoTonePlayer();
  await tonePlayer.playTone("split");
  await tonePlayer.playTone("split");
  expect(playerCalls).toEqual(["create", "play", "seekTo 0", "play"]);
});
