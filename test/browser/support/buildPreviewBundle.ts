import { chromium, type FullConfig } from "@playwright/test";

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
export default async function buildPreviewBundle({ projects: [project] }: FullConfig) {
  const browser = await chromium.launch(project.use.launchOptions);
  const page = await browser.newPage({ baseURL: project.use.baseURL });
  page.setDefaultTimeout(COLD_BUILD_TIMEOUT_MS);
  await page.goto("/");
  await page.getByRole("heading", { name: "Kickwatt" }).waitFor({ timeout: 120_000 });
  await browser.close();
}
