import {
  listBrands,
  listSpeedClassModels,
  selectPopularBrands,
} from "@kickwatt/client/src/features/garage/core/catalogue";
import { createModelSearch } from "@kickwatt/client/src/features/garage/core/searchModels";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

// The ranking depends on how common each word is, so these tests use the real catalogue.
const server = await startTestServer();
const catalogue = (await server.sendRequest(await server.createRider(), "GET /scooter-models")).body.items;
const searchModels = createModelSearch(catalogue);

test.each([
  [" G30  Ninebot ", "Max G30"],
  ["maxg30", "Max G30"],
  ["XIAOMI pro2", "Mi Electric Scooter Pro 2"],
  ["xiaomi pro4", "Electric Scooter 4 Pro"],
  ["niu kqi 3 pro", "KQi3 Pro"],
  ["vsett 10 plus", "10+"],
  ["etwow gt se", "GT SE"],
  ["dualtron achil", "Achilleus"],
  ["trittbrett kallé", "Kalle"],
])("%j matches %j first", (query, model) => {
  const { models, isExact } = searchModels(query);

  expect({ model: models[0].model, isExact }).toEqual({ model, isExact: true });
});

test.each([
  ["Ninebot KickScooter MAX G30", "Max G30"],
  ["ninebot g30d ii", "Max G30D"],
  ["ninebot max g2d", "Max G2"],
  ["dualtron thundr", "Thunder"],
  ["xiomi 4 pro", "Electric Scooter 4 Pro"],
  ["xaiomi m365", "Mi Electric Scooter M365"],
  ["nineboot g30", "Max G30"],
  ["kugoo kirin g2 pro", "G2 Pro"],
])("the nearest model to %j is %j", (query, model) => {
  const { models, isExact } = searchModels(query);

  expect({ model: models[0].model, isExact }).toEqual({ model, isExact: false });
});

test("every model is the first match of its own name", () => {
  const models = listBrands(catalogue).flatMap((brand) => brand.models);

  expect(models.filter((model) => searchModels(`${model.brand} ${model.model}`).models[0] !== model)).toEqual(
    [],
  );
});

test.each(["qwertz", "?!"])("%j resembles no model", (query) => {
  expect(searchModels(query).models).toEqual([]);
});

test("the speed classes are listed slowest first", () => {
  expect(listSpeedClassModels(catalogue).map((model) => model.ratedTopSpeedKmh)).toEqual([25, 45, 100]);
});

test("the catalogue has all eight popular brands", () => {
  expect(selectPopularBrands(listBrands(catalogue))).toHaveLength(8);
});
