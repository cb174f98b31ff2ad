import { LEGAL_TEXTS } from "@kickwatt/core/legal/legalTexts";
import { deleteAccountByEmail, getOperator } from "@kickwatt/server/services/operator.service";
import escapeHtml from "escape-html";
import { describe, expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer({
  variables: { OPERATOR_NAME: "Roll & <Ride> GmbH", OPERATOR_ADDRESS: "Hauptstraße 5, 10827 Berlin" },
});

describe.each([
  ["/privacy", "privacy"],
  ["/terms", "terms"],
  ["/delete-account", "accountDeletion"],
])("%s", (path, name) => {
  test.each(["en", "de"])("holds every paragraph of the shared text in %s", async (language) => {
    const { body } = await server.sendRequest(null, `GET ${path}?language=${language}`);

    const paragraphs = LEGAL_TEXTS[language][name].sections.flatMap((section) => section.paragraphs);
    expect(paragraphs.filter((paragraph) => !body.includes(escapeHtml(paragraph)))).toEqual([]);
  });

  test("names the operator as text", async () => {
    const { body } = await server.sendRequest(null, `GET ${path}`);

    expect(body).toContain("Roll &amp; &lt;Ride&gt; GmbH</strong><br>Hauptstraße 5, 10827 Berlin");
  });
});

test("follows Accept-Language without a language in the query", async () => {
  const response = await fetch(`${server.url}/privacy`, { headers: { "Accept-Language": "de-AT,de;q=0.9" } });

  expect(await response.text()).toContain("<h1>Datenschutzerklärung</h1>");
});

test("gives the app the operator, with the address of MAIL_FROM", async () => {
  expect((await server.sendRequest(null, "GET /operator")).body).toEqual({
    name: "Roll & <Ride> GmbH",
    address: "Hauptstraße 5, 10827 Berlin",
    email: "hello@kickwatt.example",
  });
});

test("prefers OPERATOR_EMAIL, and needs no name or address", () => {
  const environment = { MAIL_FROM: "noreply@example.com", OPERATOR_EMAIL: "privacy@example.com" };

  expect(getOperator({ environment })).toEqual({ name: null, address: null, email: "privacy@example.com" });
});

test("the operator can delete the account that a rider names by mail", async () => {
  const [rider, otherRider] = await Promise.all([server.createRider(), server.createRider()]);

  await deleteAccountByEmail(server.dependencies, rider.email);

  expect(await server.queryRows("SELECT id FROM accounts")).toEqual([{ id: otherRider.id }]);
});
