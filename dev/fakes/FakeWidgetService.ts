import type { WidgetContent, WidgetService } from "@kickwatt/client/src/ports/WidgetService";
import { createStore } from "zustand";

export class FakeWidgetService implements WidgetService {
  readonly store = createStore<{ content: WidgetContent | null }>(() => ({ content: null }));

  async updateContent(content: WidgetContent) {
    this.store.setState({ content });
  }
}
