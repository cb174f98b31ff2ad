import { ScrollView } from "react-native";
import type { DevTools } from "../entry/DevTools";
import { DeviceSection } from "./sections/DeviceSection";
import { EntryPointSection } from "./sections/EntryPointSection";
import { LoginSection } from "./sections/LoginSection";
import { MailboxSection } from "./sections/MailboxSection";
import { NotificationSection } from "./sections/NotificationSection";
import { FriendSection } from "./sections/FriendSection";
import { BillingSection } from "./sections/BillingSection";
import { SharingSection } from "./sections/SharingSection";
import { PhotoSection } from "./sections/PhotoSection";
import { SimulatorSection } from "./sections/SimulatorSection";

const SECTIONS = [
  LoginSection,
  MailboxSection,
  SimulatorSection,
  DeviceSection,
  NotificationSection,
  FriendSection,
  BillingSection,
  EntryPointSection,
  SharingSection,
  PhotoSection,
];

export function DevPanel(tools: DevTools) {
  return (
    <ScrollView>
      {SECTIONS.map((Section, index) => (
        <Section key={index} {...tools} />
      ))}
    </ScrollView>
  );
}
