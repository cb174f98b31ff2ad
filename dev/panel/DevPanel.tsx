import { ScrollView } from "react-native";
import type { DevTools } from "../entry/DevTools";
import { PanelSection, PanelText } from "./controls";
import { DeviceSection } from "./sections/DeviceSection";
import { EntryPointSection } from "./sections/EntryPointSection";
import { LockScreenSection } from "./sections/LockScreenSection";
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
  LockScreenSection,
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
      <PanelSection title="Development tools">
        <PanelText>
          Choose Pro rider, then Start ride in the app. In a browser, the ride simulator supplies the GPS. A
          release build has none of this.
        </PanelText>
      </PanelSection>
      {SECTIONS.map((Section, index) => (
        <Section key={index} {...tools} />
      ))}
    </ScrollView>
  );
}
