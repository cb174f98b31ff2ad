/** Translated and formatted, because a widget is drawn without the app. */
export interface WidgetContent {
  caption: string;
  headline: string;
  startLabel: string;
  /** The headline from timeMs on. */
  expiry: { timeMs: number; headline: string } | null;
}

export interface WidgetService {
  updateContent(content: WidgetContent): Promise<void>;
}
