import { randomInt, randomUUID } from "node:crypto";
import { isReservedHandle } from "@kickwatt/core/profile/reservedHandles";
import {
  emailLinkRequestSchema,
  passwordSignInRequestSchema,
  signInLinkSchema,
  verifyRequestSchema,
} from "@kickwatt/core/schemas/auth";
import { createProfileRequestSchema, updateProfileRequestSchema } from "@kickwatt/core/schemas/profile";
import { BERLIN, createTestPage, createTestProfile } from "./fixtures";
import {
  createErrorResponse,
  createResponse,
  type PublicRoutes,
  type ServerState,
  type SessionRoutes,
} from "./state";

function isHandleTaken(state: ServerState, handle: unknown, accountId: string) {
  const holder = state.accounts.find(({ profile }) => profile?.handle === handle);
  return holder ? holder.id !== accountId : isReservedHandle(String(handle));
}

export const SIGN_IN_ROUTES: PublicRoutes = {
  "POST /auth/email-link": ({ state, body }) => {
    state.mails.unshift({
      to: emailLinkRequestSchema.parse(body).email,
      token: randomUUID(),
      code: String(randomInt(100_000, 1_000_000)),
    });
    return createResponse({ isDelayed: false }, 202);
  },

  "POST /auth/link-account": ({ state, body }) => {
    const { token } = signInLinkSchema.parse(body);
    const email = state.mails.find((mail) => mail.token === token)?.to;
    if (!email) return createErrorResponse("invalid_link");
    const handle = state.accounts.find((account) => account.email === email)?.profile?.handle ?? null;
    return createResponse({ email, handle });
  },

  "POST /auth/verify": ({ state, body }) => {
    const request = verifyRequestSchema.parse(body);
    const mail = state.mails.find(({ to, token, code }) =>
      "token" in request ? token === request.token : to === request.email && code === request.code,
    );
    if (!mail) return createErrorResponse("token" in request ? "invalid_link" : "invalid_code");
    state.mails = state.mails.filter(({ to }) => to !== mail.to);

    const account = state.accounts.find(({ email }) => email === mail.to) ?? {
      id: randomUUID(),
      email: mail.to,
      profile: null,
    };
    if (!state.accounts.includes(account)) state.accounts.push(account);
    return createResponse(state.createSession(account));
  },

  "POST /auth/password": ({ state, body }) => {
    const request = passwordSignInRequestSchema.parse(body);
    const account = state.accounts.find(
      ({ email, password }) => email === request.email && password === request.password,
    );
    return account
      ? createResponse(state.createSession(account))
      : createErrorResponse("invalid_credentials");
  },
};

export const ACCOUNT_ROUTES: SessionRoutes = {
  "POST /auth/sign-out": ({ state, sessionToken = "" }) => {
    state.accountsBySessionToken.delete(sessionToken);
    return createResponse("", 204);
  },

  "DELETE /account": ({ state, account }) => {
    state.accounts.splice(state.accounts.indexOf(account), 1);
    for (const [sessionToken, sessionAccount] of state.accountsBySessionToken) {
      if (sessionAccount === account) state.accountsBySessionToken.delete(sessionToken);
    }
    return createResponse("", 204);
  },

  "GET /cities": () => createResponse(createTestPage([BERLIN])),
  "GET /handle-availability": ({ state, account, query }) =>
    createResponse({ isAvailable: !isHandleTaken(state, query?.handle, account.id) }),
  "GET /profile": ({ account }) =>
    account.profile ? createResponse(account.profile) : createErrorResponse("not_found"),

  "POST /profile": ({ state, account, body }) => {
    const request = createProfileRequestSchema.parse(body);
    if (isHandleTaken(state, request.handle, account.id)) return createErrorResponse("handle_taken");
    account.profile = createTestProfile({ ...request, id: account.id, email: account.email });
    return createResponse(account.profile, 201);
  },

  "PATCH /profile": ({ state, account, body }) => {
    const changes = updateProfileRequestSchema.parse(body);
    if (changes.handle && isHandleTaken(state, changes.handle, account.id)) {
      return createErrorResponse("handle_taken");
    }
    account.profile = createTestProfile({ ...account.profile, ...changes });
    return createResponse(account.profile);
  },
};
