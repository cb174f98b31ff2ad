import { randomUUID } from "node:crypto";
import type { SignInResponse } from "@kickwatt/core/schemas/auth";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryOptionalRow, queryRow } from "@kickwatt/server/db/database";
import { upsertAccount } from "@kickwatt/server/repositories/account.repository";
import type { Viewer } from "@kickwatt/server/repositories/session.repository";
import { createProfile, updateProfile } from "@kickwatt/server/services/profile.service";
import { createScooter } from "@kickwatt/server/services/scooter.service";
import { authenticateSession, createSession } from "@kickwatt/server/services/session.service";

/** GeoNames ids. */
export const CITY_IDS = { berlin: 2950159, hamburg: 2911298, paris: 2988507, newYork: 5128581 };

export interface RiderOptions {
  handle: string;
  cityId?: number;
  visibility?: Visibility;
  isPro?: boolean;
  /** Brand and model, as in the catalogue. */
  modelName?: string;
  nickname?: string;
  odometerStartKm?: number;
}

/** Passes as the viewer of any service function. */
export interface DemoRider extends Viewer {
  handle: string;
  email: string;
  sessionToken: string;
  scooterId: string;
}

export async function getModelId({ pool }: Dependencies, modelName: string): Promise<string> {
  return (
    await queryRow<{ id: string }>(pool, "SELECT id FROM scooter_models WHERE brand || ' ' || model = $1", [
      modelName,
    ])
  ).id;
}

/** Creates an onboarded rider with one scooter, without the sign-in mail. */
export async function createDemoRider(dependencies: Dependencies, options: RiderOptions): Promise<DemoRider> {
  const {
    handle,
    cityId = CITY_IDS.berlin,
    visibility,
    isPro,
    modelName = "Segway-Ninebot Max G2",
    nickname = "Commuter",
    odometerStartKm = 0,
  } = options;
  const { pool } = dependencies;
  const email = `${handle}@kickwatt.example`;
  const { sessionToken } = await createSession(pool, await upsertAccount(pool, email), "email");
  const account = await authenticateSession(dependencies, sessionToken);

  await createProfile(dependencies, account, { handle, cityId, units: "km" });
  await updateProfile(dependencies, account, { visibility });
  const scooter = await createScooter(dependencies, account, {
    modelId: await getModelId(dependencies, modelName),
    nickname,
    odometerStartKm,
  });
  if (isPro) {
    await pool.query(
      "INSERT INTO entitlements (profile_id, product_id, state, expires_at) VALUES ($1, 'grant', 'active', now() + interval '1 year')",
      [account.id],
    );
  }
  return {
    ...(await authenticateSession(dependencies, sessionToken)),
    handle,
    email,
    sessionToken,
    scooterId: scooter.id,
  };
}

/** Signs in as handle, creating that rider if needed. A null handle gives a new account that has no profile yet. */
export async function createDemoSession(
  dependencies: Dependencies,
  handle: string | null,
): Promise<SignInResponse> {
  const { pool } = dependencies;
  if (handle === null) {
    return createSession(
      pool,
      await upsertAccount(pool, `rider-${randomUUID().slice(0, 8)}@kickwatt.example`),
      "email",
    );
  }
  const profile = await queryOptionalRow<{ id: string }>(pool, "SELECT id FROM profiles WHERE handle = $1", [
    handle,
  ]);
  return createSession(pool, (profile ?? (await createDemoRider(dependencies, { handle }))).id, "email");
}
