import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import type { TestServer } from "./startTestServer";

/** follower asks to follow followee, who accepts. */
export async function createFollow(server: TestServer, follower: DemoRider, followee: DemoRider) {
  await server.sendRequest(follower, `PUT /follows/${followee.id}`);
  await server.sendRequest(followee, `PUT /followers/${follower.id}`);
}
