import { PALETTES } from "@kickwatt/client/src/theme/tokens";
import { useState, type PropsWithChildren } from "react";
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import type { DevTools } from "../entry/DevTools";
import { DevPanel } from "./DevPanel";

const MIN_SIDE_BY_SIDE_WIDTH = 1000;
const COLUMN_WIDTH = 390;
const COLUMN_GAP = 24;

/** react-native-web appends a Modal to the body. Layout containment confines its fixed children to the app's column. */
const MODAL_COLUMN_CSS = `body > div:has([aria-modal]):not(#root) {
  position: fixed;
  inset: 0 calc(50% + ${COLUMN_GAP / 2}px) 0 auto;
  width: ${COLUMN_WIDTH}px;
  contain: layout;
}`;

/** Places the dev panel beside the app in a wide window, and behind a tab at the screen's edge otherwise. */
export function DevShell({ tools, children }: PropsWithChildren<{ tools: DevTools }>) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.shell}>
      {isWide && Platform.OS === "web" && <style>{MODAL_COLUMN_CSS}</style>}
      <View style={isWide ? styles.column : styles.fullWidth}>{children}</View>
      {(isWide || isOpen) && (
        <View style={[styles.panel, isWide ? styles.column : styles.overlay]}>
          <DevPanel {...tools} />
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          hitSlop={6}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.tab}
        >
          <Text style={styles.tabText}>{isOpen ? "×" : "D\nE\nV"}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: COLUMN_GAP,
    backgroundColor: "#020617",
  },
  fullWidth: { flex: 1 },
  column: { width: COLUMN_WIDTH, overflow: "hidden" },
  panel: { backgroundColor: PALETTES.dark.surface },
  overlay: { position: "absolute", inset: 0, paddingTop: 48 },
  tab: {
    position: "absolute",
    right: 0,
    top: "42%",
    width: 15,
    paddingVertical: 10,
    backgroundColor: PALETTES.dark.volt,
  },
  tabText: { fontSize: 10, fontWeight: "700", textAlign: "center" },
});
