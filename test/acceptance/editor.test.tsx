import { fireEventAsync, screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp, setUpAppTests } from "../support/app";
import { createDraftOffice, uploadPhotos } from "../support/factories/offices";
import { createDentist, createOwner, PASSWORD } from "../support/factories/users";

const server = setUpAppTests();

it("check 1: a new account on a fresh install sees the empty state of My offices", async () => {
  await renderApp(server);
  await pressControl("Sign up");
  await fillFields({
    "Full name": "Carlos Lima",
    "E-mail": "carlos@example.com",
    Phone: "(11) 91234-5678",
    Password: PASSWORD,
  });
  await pressControl("Create account");

  await pressControl("Advertiser");

  expect(await screen.findByText("No offices yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "List your first office" })).toBeEnabled();
});

it("check 2: Publish on a draft with 2 photos says that 3 are required", async () => {
  const { owner, office } = await createDraftOffice(server);
  await uploadPhotos(owner, office.id, 2);
  await renderApp(server, { signedInAs: owner });
  await pressControl(/Consultório na Paulista/);

  await pressControl("Publish");

  expect(await screen.findByText("At least 3 photos are required.")).toBeOnTheScreen();
  expect((await owner.get(`/offices/${office.id}`)).body.status).toBe("draft");
});

it("publishes a first office in Vargem Bonita, MG, which has no street data", async () => {
  const device = await renderApp(server, { signedInAs: await createOwner(server) });

  await pressControl("List your first office");
  await fillFields({ Title: "Sala na Canastra" });
  await pressControl("Save and continue");

  await pressControl("City");
  await fillFields({ "City name": "vargem bon" });
  await pressControl("Vargem Bonita - MG");
  await pressControl("Street");
  await fillFields({ "Street name or CEP": "Rua Bahia" });
  await pressControl("Use “Rua Bahia”");
  await fillFields({ Number: "s/n", Neighbourhood: "Centro" });
  await pressControl("Confirm on the map");
  await fireEventAsync(await screen.findByTestId("map"), "mapPress", { lat: -20.33, lng: -46.37 });
  await pressControl("Confirm location");

  await pressControl("Autoclave", "checkbox");
  await pressControl("Save and continue");

  await fillFields({ "House rules": "Traga seu instrumental." });
  await pressControl("Save and continue");

  device.queuePickedMedia([{}, {}, {}]);
  await pressControl("Library");
  await pressControl("Continue");

  await fillFields({ "Afternoon · 13:00–18:00": "150" });
  await pressControl("Save and continue");

  await screen.findByText("3 photos");
  await pressControl("Publish");
  await pressControl("Not now");
  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  expect(await screen.findByText("Published")).toBeOnTheScreen();
  const dentist = await createDentist(server);
  const search = await dentist.get("/offices?uf=MG&city=Vargem%20Bonita&equipment=autoclave");
  expect(search.body.items).toMatchObject([
    { title: "Sala na Canastra", lowestPriceCents: 15_000 },
  ]);
});
