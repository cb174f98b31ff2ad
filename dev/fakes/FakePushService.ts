import type {
  LocalReminder,
  NotificationPermission,
  PushMessage,
  PushService,
} from "@kickwatt/client/src/ports/PushService";
import { createStore } from "zustand";
import { Emitter } from "./Emitter";

interface FakePushState {
  permission: NotificationPermission;
  promptAnswer: NotificationPermission;
  /** One token for each call of register. */
  tokens: string[];
  reminders: LocalReminder[];
}

export class FakePushService implements PushService {
  readonly store = createStore<FakePushState>(() => ({
    permission: "undetermined",
    promptAnswer: "granted",
    tokens: [],
    reminders: [],
  }));
  readonly messages = new Emitter<PushMessage>();

  async getPermission() {
    return this.store.getState().permission;
  }

  async requestPermission() {
    this.store.setState(({ permission, promptAnswer }) => ({
      permission: permission === "undetermined" ? promptAnswer : permission,
    }));
    return this.getPermission();
  }

  async register() {
    this.store.setState(({ tokens }) => ({ tokens: [...tokens, `fake-push-token-${tokens.length + 1}`] }));
  }

  onMessage(handler: (message: PushMessage) => void) {
    return this.messages.addListener(handler);
  }

  async schedule(reminder: LocalReminder) {
    this.store.setState(({ reminders }) => ({
      reminders: [...reminders.filter(({ id }) => id !== reminder.id), reminder],
    }));
  }

  async cancelReminder(reminderId: string) {
    this.store.setState(({ reminders }) => ({ reminders: reminders.filter(({ id }) => id !== reminderId) }));
  }

  /** A reminder counts as displayed from its time on. */
  async dismissReminder(reminderId: string) {
    this.store.setState(({ reminders }) => ({
      reminders: reminders.filter(({ id, fireAtMs }) => id !== reminderId || fireAtMs > Date.now()),
    }));
  }

  async cancelAllReminders() {
    this.store.setState({ reminders: [] });
  }
}
