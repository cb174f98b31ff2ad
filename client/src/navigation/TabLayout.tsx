import { Tabs } from "expo-router/js-tabs";
import { HasTabBarContext } from "../components/useContentPadding";
import { TabBar } from "./TabBar";

export function TabLayout() {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </HasTabBarContext>
  );
}
