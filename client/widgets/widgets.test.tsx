import { runInNewContext } from "node:vm";
import { createWidget } from "expo-widgets";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import { createAndroidWidgetService } from "./androidWidget";
import { createIosWidgetService } from "./iosWidget";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("react-native-android-widget", () => ({
  FlexWidget: "Flex",
  TextWidget: "Text",
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

function createContent(expiresInMs) {
  return {
    caption: "This week",
    headline: "12.5 km",
    startLabel: "Start",
    expiry: { timeMs: Date.now() + expiresInMs, headline: "0.0 km" },
  };
}

describe("the Android widget", () => {
  async function drawHeadless(content) {
    await createAndroidWidgetService().updateContent(content);
    const renderWidget = jest.fn();
    await registerWidgetTaskHandler.mock.lastCall[0]({ renderWidget });
    return JSON.stringify(renderWidget.mock.lastCall[0]);
  }

  test.each([
    [60_000, "12.5 km"],
    [-1, "0.0 km"],
  ])("shows the stored content %d ms before the week ends as %s", async (expiresInMs, expectedText) => {
    expect(await drawHeadless(createContent(expiresInMs))).toContain(`"text":"${expectedText}"`);
  });

  test("opens the start link", async () => {
    expect(await drawHeadless(createContent(60_000))).toContain('"uri":"kickwatt://link/start"');
  });
});

describe("the iOS widget", () => {
  async function createTimeline() {
    const updateTimeline = jest.fn();
    createWidget.mockReturnValue({ updateTimeline });
    await createIosWidgetService().updateContent(createContent(60_000));
    return updateTimeline.mock.lastCall[0];
  }

  test("schedules the reset at the end of the week", async () => {
    expect((await createTimeline()).map((entry) => entry.props.headline)).toEqual(["12.5 km", "0.0 km"]);
  });

  test("compiles to a layout that opens the start link using only the extension's globals", async () => {
    const [{ props }] = await createTimeline();
    const createNode = (type, nodeProps) => ({ type, ...nodeProps });
    const components = Object.fromEntries(
      ["HStack", "VStack", "Image", "Spacer", "Text"].map((name) => [name, name]),
    );
    const globals = {
      ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
      ...components,
      _jsx: createNode,
      _jsxs: createNode,
    };

    const renderLayout = runInNewContext(`(${createWidget.mock.lastCall[1]})`, globals);

    expect(renderLayout(props).modifiers[0]).toMatchObject({ url: "kickwatt://link/start" });
  });
});
