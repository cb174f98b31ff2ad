import type { PhotoImport, PhotoService } from "@kickwatt/client/src/ports/PhotoService";
import { createStore } from "zustand";

export const PHOTO_OUTCOMES = ["stored", "cancelled", "cameraDenied", "failure"] as const;
export const SAMPLE_HEADINGS = ["Invoice", "Warranty", "Insurance"] as const;

interface FakePhotoState {
  /** The result of the next import. */
  outcome: (typeof PHOTO_OUTCOMES)[number];
  /** The heading of the paper in the next photo. */
  heading: (typeof SAMPLE_HEADINGS)[number];
  /** The photos that were imported since launch and are not deleted. */
  fileNames: string[];
}

/** A sheet of paper on a desk. */
function drawSamplePhoto(heading: string): string {
  const textLines = [330, 260, 300, 220, 280].map(
    (width, index) =>
      `<rect x="110" y="${300 + index * 56}" width="${width}" height="14" rx="7" fill="#cbd5e1"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="840" viewBox="0 0 600 840">
    <rect width="600" height="840" fill="#8a6a4b"/>
    <g transform="rotate(-2 300 420)" font-family="sans-serif">
      <rect x="60" y="60" width="480" height="720" rx="6" fill="#fdfcf8"/>
      <text x="110" y="170" font-size="58" font-weight="bold" fill="#0f172a">${heading}</text>
      <text x="110" y="215" font-size="24" fill="#64748b">Sample photo</text>
      ${textLines.join("")}
      <path d="M110 690c30-70 40 30 70-20s30 20 90-10" fill="none" stroke="#1d4ed8" stroke-width="4"/>
      <circle cx="430" cy="670" r="52" fill="none" stroke="#15803d" stroke-width="6"/>
    </g>
  </svg>`;
}

/** Draws each photo from the heading in its file name, so that documents survive a reload of the preview. */
export class FakePhotoService implements PhotoService {
  readonly store = createStore<FakePhotoState>(() => ({
    outcome: "stored",
    heading: "Invoice",
    fileNames: [],
  }));
  private importCount = 0;

  async importPhoto(): Promise<PhotoImport> {
    const { outcome, heading, fileNames } = this.store.getState();
    if (outcome === "failure") throw new Error("The photo could not be copied");
    if (outcome !== "stored") return { outcome };

    this.importCount += 1;
    const fileName = `${heading}-${this.importCount}.svg`;
    this.store.setState({ fileNames: [...fileNames, fileName] });
    return { outcome, fileName };
  }

  getPhotoUri(fileName: string) {
    const heading = fileName.slice(0, fileName.indexOf("-"));
    return `data:image/svg+xml;base64,${btoa(drawSamplePhoto(heading))}`;
  }

  async deletePhoto(fileName: string) {
    this.store.setState(({ fileNames }) => ({ fileNames: fileNames.filter((name) => name !== fileName) }));
  }
}
