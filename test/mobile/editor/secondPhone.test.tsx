import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createDraftOffice } from "../../support/factories/offices";
import { MORNING_FIELD, openEditor } from "./openEditor";

const server = setUpAppTests();

/** Opens `step`, and then applies `changes` on the server as another phone would. */
async function openOutdatedStep(step: string, changes: object) {
  const { owner, office } = await createDraftOffice(server);
  const editor = await openEditor(server, { owner, office }, step);
  await waitUntilIdle();
  await owner.patch(`/offices/${office.id}`, changes);
  return editor;
}

async function saveStep() {
  await pressControl("Save");
  await waitUntilIdle();
}

it.each([
  ["basics", { description: "Sala nova." }, "Title", "title"],
  ["rules", { arrivalInstructions: "Senha 9999." }, "House rules", "rules"],
  ["address", { cep: "01310100" }, "Complement", "complement"],
])("saving %s keeps another phone's %j", async (step, changes, label, field) => {
  const { fetchOffice } = await openOutdatedStep(step, changes);

  await fillFields({ [label]: "Sala 7" });
  await saveStep();

  expect(await fetchOffice()).toMatchObject({ ...changes, [field]: "Sala 7" });
});

it("saving the morning price keeps another phone's evening price", async () => {
  const prices = [{ period: "evening", priceCents: 30_000 }];
  const { fetchOffice } = await openOutdatedStep("prices", { prices });

  await fillFields({ [MORNING_FIELD]: "180" });
  await saveStep();

  expect((await fetchOffice()).prices).toEqual([
    { period: "morning", priceCents: 18_000 },
    { period: "evening", priceCents: 30_000 },
  ]);
});

it("removing one equipment item keeps the item that another phone added", async () => {
  const equipment = ["autoclave", "wifi", "parking"];
  const { fetchOffice } = await openOutdatedStep("equipment", { equipment });

  await pressControl("Autoclave", "checkbox");
  await saveStep();

  expect((await fetchOffice()).equipment).toEqual(["wifi", "parking"]);
});

it("shows another phone's evening price after a refetch, and keeps the typed morning price", async () => {
  await openOutdatedStep("prices", { prices: [{ period: "evening", priceCents: 30_000 }] });
  await fillFields({ [MORNING_FIELD]: "180" });

  await returnToForeground();

  expect(await screen.findByDisplayValue("300.00")).toBeOnTheScreen();
  expect(screen.getByLabelText(MORNING_FIELD)).toHaveDisplayValue("180");
});

it("reports no unsaved change after a refetch brings another phone's title", async () => {
  await openOutdatedStep("basics", { title: "Sala 9" });

  await returnToForeground();

  expect(await screen.findByDisplayValue("Sala 9")).toBeOnTheScreen();
  expect(screen.queryByText("Discard changes")).toBeNull();
});
