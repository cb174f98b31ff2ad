import { Tabs } from "expo-router/js-tabs";
import { HasTabBarContext } from "../components/useContentPadding";
import { useTheme } from "../theme/useTheme";
import { TabBar } from "./TabBar";

export function TabLayout() {
  const sceneStyle = { backgroundColor: useTheme().colors.background };
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false, sceneStyle }} tabBar={(props) => <TabBar {...props} />} />
    </HasTabBarContext>
  );
}
