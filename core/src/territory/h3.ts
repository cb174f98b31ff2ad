import type * as H3 from "h3-js";

/**
 * h3-js constructs a UTF-16 TextDecoder on load and never uses it. Expo's TextDecoder throws for that encoding,
 * so the global is hidden while the library loads.
 */
function loadH3(): typeof H3 {
  const textDecoder = globalThis.TextDecoder;
  Reflect.set(globalThis, "TextDecoder", undefined);
  try {
    return require("h3-js");
  } finally {
    Reflect.set(globalThis, "TextDecoder", textDecoder);
  }
}

export const h3 = loadH3();
