import { randomUUID } from "node:crypto";
import { encodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import { fakePurchaseVerifier } from "@kickwatt/dev/server/fakePurchaseVerifier";
import type { VerifiedPurchase } from "@kickwatt/server/ports/PurchaseVerifier";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import { describe, expect, test } from "vitest";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer({ overrides: { purchaseVerifier: fakePurchaseVerifier } });

const FUTURE = "2099-01-01T00:00:00.000Z";
const PAST = "2020-01-01T00:00:00.000Z";

/** Returns a function that issues the receipts of one subscription, each newer than the last. */
function createReceiptIssuer() {
  const subscriptionId = randomUUID();
  let issuedAtMs = Date.now();
  return (changes: Partial<VerifiedPurchase> = {}) =>
    encodeFakeReceipt({
      subscriptionId,
      profileId: null,
      productId: "pro.monthly",
      state: "active",
      expiresAt: FUTURE,
      issuedAt: new Date(++issuedAtMs).toISOString(),
      ...changes,
    });
}

function sendReceipt(rider, receipt: unknown) {
  return server.sendRequest(rider, "POST /entitlement", { receipt });
}

async function getProfile(rider) {
  return (await server.sendRequest(rider, "GET /profile")).body;
}

async function createSubscriber() {
  const rider = await server.createRider();
  const issueReceipt = createReceiptIssuer();
  const receipt = issueReceipt();
  await sendReceipt(rider, receipt);
  return { rider, receipt, issueReceipt };
}

test("a new rider has no entitlement", async () => {
  const { body } = await server.sendRequest(await server.createRider(), "GET /entitlement");

  expect(body).toEqual({ entitlement: null, subscription: null, isPro: false, proUntil: null });
});

test("stores the entitlement of an accepted receipt", async () => {
  const { rider } = await createSubscriber();

  const { body } = await server.sendRequest(rider, "GET /entitlement");

  expect(body.entitlement).toEqual({
    productId: "pro.monthly",
    state: "active",
    expiresAt: FUTURE,
    source: "store",
  });
});

test.each([
  { state: "trial", expiresAt: FUTURE, expected: { isPro: true, proUntil: FUTURE } },
  { state: "active", expiresAt: FUTURE, expected: { isPro: true, proUntil: FUTURE } },
  { state: "grace", expiresAt: FUTURE, expected: { isPro: true, proUntil: FUTURE } },
  { state: "expired", expiresAt: FUTURE, expected: { isPro: false, proUntil: null } },
  { state: "active", expiresAt: PAST, expected: { isPro: false, proUntil: null } },
] as const)(
  "state $state until $expiresAt gives isPro $expected.isPro",
  async ({ expected, ...purchase }) => {
    const rider = await server.createRider();

    const { body } = await sendReceipt(rider, createReceiptIssuer()(purchase));

    expect(body).toMatchObject(expected);
    expect(await getProfile(rider)).toMatchObject(expected);
  },
);

test.each([
  { receipt: "unknown to the store", expectedCode: "invalid_receipt" },
  { receipt: "", expectedCode: "validation_failed" },
  { receipt: { state: "active" }, expectedCode: "validation_failed" },
])("refuses the receipt $receipt with $expectedCode", async ({ receipt, expectedCode }) => {
  const rider = await server.createRider();

  const response = await sendReceipt(rider, receipt);

  expect(response).toMatchObject({ status: 400, body: { error: { code: expectedCode } } });
  expect((await getProfile(rider)).isPro).toBe(false);
});

test("accepts the same receipt again from its account", async () => {
  const { rider, receipt } = await createSubscriber();

  expect(await sendReceipt(rider, receipt)).toMatchObject({ status: 200, body: { isPro: true } });
});

test("refuses any receipt of a subscription that another account holds", async () => {
  const { issueReceipt } = await createSubscriber();
  const otherRider = await server.createRider();

  const response = await sendReceipt(otherRider, issueReceipt({ productId: "pro.annual" }));

  expect(response).toMatchObject({ status: 409, body: { error: { code: "receipt_in_use" } } });
  expect((await getProfile(otherRider)).isPro).toBe(false);
});

test("accepts one of several accounts that send a receipt concurrently", async () => {
  const riders = await Promise.all([1, 2, 3].map(() => server.createRider()));
  const receipt = createReceiptIssuer()();

  const responses = await Promise.all(riders.map((rider) => sendReceipt(rider, receipt)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test("frees a subscription when its account is deleted", async () => {
  const { rider, receipt } = await createSubscriber();
  await server.sendRequest(rider, "DELETE /account");

  const { body } = await sendReceipt(await server.createRider(), receipt);

  expect(body.isPro).toBe(true);
});

test("ignores a receipt that is older than the stored one", async () => {
  const { rider, receipt, issueReceipt } = await createSubscriber();
  await sendReceipt(rider, issueReceipt({ state: "expired" }));

  const { body } = await sendReceipt(rider, receipt);

  expect(body.isPro).toBe(false);
});

test("a change of plan replaces the previous product's entitlement", async () => {
  const { rider, issueReceipt } = await createSubscriber();

  await sendReceipt(rider, issueReceipt({ productId: "pro.annual" }));

  const rows = await server.queryRows("SELECT product_id FROM entitlements WHERE profile_id = $1", [
    rider.id,
  ]);
  expect(rows).toEqual([{ product_id: "pro.annual" }]);
});

test("an expired subscription does not end another that is active", async () => {
  const { rider } = await createSubscriber();

  const { body } = await sendReceipt(rider, createReceiptIssuer()({ state: "expired", expiresAt: PAST }));

  expect(body.isPro).toBe(true);
});

test("an expired subscription does not end a curator's grant", async () => {
  const rider = await server.createRider({ isPro: true });

  const { body } = await sendReceipt(rider, createReceiptIssuer()({ state: "expired" }));

  expect(body).toMatchObject({ isPro: true, entitlement: { source: "grant" } });
});

test("returns the subscription beside a grant that outlasts it", async () => {
  const rider = await server.createRider({ isPro: true });
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString();

  const { body } = await sendReceipt(rider, createReceiptIssuer()({ expiresAt }));

  expect(body).toMatchObject({
    entitlement: { source: "grant" },
    subscription: { source: "store", expiresAt },
  });
});

describe("a purchase that names its buyer", () => {
  async function createAccounts() {
    const [buyer, otherRider] = await Promise.all([server.createRider(), server.createRider()]);
    const issueReceipt = createReceiptIssuer();
    return { buyer, otherRider, issueReceipt, receipt: issueReceipt({ profileId: buyer.id }) };
  }

  test("gives no Pro to another account that sends it first", async () => {
    const { otherRider, receipt } = await createAccounts();

    const response = await sendReceipt(otherRider, receipt);

    expect(response.body.error.code).toBe("receipt_in_use");
    expect((await getProfile(otherRider)).isPro).toBe(false);
  });

  test("gives its buyer Pro when another account sends it", async () => {
    const { buyer, otherRider, receipt } = await createAccounts();

    await sendReceipt(otherRider, receipt);

    expect((await getProfile(buyer)).isPro).toBe(true);
  });

  test("can be restored by its buyer after another account sent it", async () => {
    const { buyer, otherRider, receipt } = await createAccounts();
    await sendReceipt(otherRider, receipt);

    expect(await sendReceipt(buyer, receipt)).toMatchObject({ status: 200, body: { isPro: true } });
  });

  test("moves an expired subscription to the account that buys it again", async () => {
    const { buyer, otherRider, issueReceipt } = await createAccounts();
    await sendReceipt(buyer, issueReceipt({ profileId: buyer.id, state: "expired" }));

    const { body } = await sendReceipt(otherRider, issueReceipt({ profileId: otherRider.id }));

    expect(body.isPro).toBe(true);
  });

  test("does not move a subscription back with an older receipt", async () => {
    const { buyer, otherRider, issueReceipt, receipt } = await createAccounts();
    await sendReceipt(otherRider, issueReceipt({ profileId: otherRider.id }));

    await sendReceipt(buyer, receipt);

    expect([(await getProfile(buyer)).isPro, (await getProfile(otherRider)).isPro]).toEqual([false, true]);
  });

  test("can be restored by a new account after its buyer's deletion", async () => {
    const { buyer, otherRider, receipt } = await createAccounts();
    await sendReceipt(buyer, receipt);
    await server.sendRequest(buyer, "DELETE /account");

    expect((await sendReceipt(otherRider, receipt)).body.isPro).toBe(true);
  });
});

test("applies a renewal to its subscriber when another account sends it", async () => {
  const { rider, issueReceipt } = await createSubscriber();
  const expiresAt = "2099-02-01T00:00:00.000Z";

  await sendReceipt(await server.createRider(), issueReceipt({ expiresAt }));

  expect((await getProfile(rider)).proUntil).toBe(expiresAt);
});

describe("after a downgrade", () => {
  async function createDowngradedRider() {
    const { rider, issueReceipt } = await createSubscriber();
    const oldRide = await server.uploadRide(
      rider,
      createSteadyRecording({ startedAtMs: Date.now() - 20 * DAY_MS }),
    );
    await sendReceipt(rider, issueReceipt({ state: "expired" }));
    return { rider, oldRide, issueReceipt };
  }

  test("a Pro route answers pro_required", async () => {
    const { rider } = await createDowngradedRider();

    const response = await server.sendRequest(rider, "GET /leaderboards?scope=country");

    expect(response).toMatchObject({ status: 403, body: { error: { code: "pro_required" } } });
  });

  test("a 20-day-old ride leaves the list", async () => {
    const { rider } = await createDowngradedRider();

    expect((await server.sendRequest(rider, "GET /rides")).body.items).toEqual([]);
  });

  test("a new purchase returns the 20-day-old ride to the list", async () => {
    const { rider, oldRide, issueReceipt } = await createDowngradedRider();

    await sendReceipt(rider, issueReceipt());

    expect((await server.sendRequest(rider, "GET /rides")).body.items).toMatchObject([{ id: oldRide.id }]);
  });
});
