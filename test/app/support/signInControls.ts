import { enterText, pressButton } from "./interactions";
import type { TestPhone } from "./TestPhone";

export async function requestSignInMail(email = " Robin@Example.com ") {
  await enterText("Email", email);
  await pressButton("Email me a sign-in link");
}

export async function signInByCode({ server }: TestPhone) {
  await requestSignInMail();
  await enterText("6-digit code", server.state.mails[0].code);
}

export async function completeOnboarding() {
  await enterText("Handle", "robin");
  await enterText("City", "berl");
  await pressButton("Berlin, Berlin, DE");
  await pressButton("Continue");
}
