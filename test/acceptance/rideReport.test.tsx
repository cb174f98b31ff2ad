import { DAY_MS } from "@kickwatt/core/units/conversions";
import { simulateRecording } from "@kickwatt/dev/simulator/simulateRecording";
import { act, screen } from "@testing-library/react-native";
import i18next from "i18next";
import { advanceTime, pressButton } from "../app/support/interactions";
import { createFinishedRecording, openRoute, storeLocalRide } from "../app/support/storedRides";
import { launchSignedInApp, TestPhone } from "../app/support/TestPhone";
import { parseGpx } from "../support/parseGpx";

test("acceptance 9: a free rider's 20-day-old ride is absent from the Rides list", async () => {
  const phone = await launchSignedInApp();
  await storeLocalRide(phone, createFinishedRecording(20 * DAY_MS));
  await storeLocalRide(phone, createFinishedRecording(DAY_MS));
  await advanceTime(1000);

  await pressButton("All rides");

  await screen.findByText("Showing the last 14 days");
  expect(screen.getByRole("button", { name: /^1.0 km/ })).toHaveAccessibleName(/Yesterday/);
});

test("acceptance 12: a Pro rider's GPX export has one trkpt for each point", async () => {
  const phone = await launchSignedInApp({ isPro: true });
  const recording = simulateRecording({ seed: 1, distanceM: 3000, endedAtMs: Date.now() });
  await openRoute(`/rides/${await storeLocalRide(phone, recording)}`);
  await screen.findByText("Splits");
  await pressButton("More actions");

  await pressButton("Export GPX");

  const [file] = phone.fakes.sharing.store.getState().files;
  expect(parseGpx(file.content).trackPointCount).toBe(recording.points.length);
});

test("R14: a GPX export in German is well-formed, with decimal points and the nickname intact", async () => {
  const phone = new TestPhone();
  const { scooter } = await phone.createSignedInRider({ isPro: true });
  scooter.nickname = "A&B <3";
  await phone.launchApp();
  await act(() => i18next.changeLanguage("de"));
  await openRoute(`/rides/${await storeLocalRide(phone)}`);
  await screen.findByText("Höhenprofil");
  await pressButton("Weitere Aktionen");

  await pressButton("GPX exportieren");

  const [file] = phone.fakes.sharing.store.getState().files;
  expect(file.content).toContain('<trkpt lat="52.5200000" lon="13.4050000">');
  expect(parseGpx(file.content).track.properties.name).toBe("A&B <3");
});
