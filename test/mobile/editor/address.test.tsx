import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { openEditor } from "./openEditor";

const server = setUpAppTests();

const STREET_QUERY_FIELD = "Street name or CEP";

beforeEach(() =>
  server.insertStreets([
    {
      ibgeCode: 3550308,
      street: "Rua Augusta",
      neighbourhood: "Consolação",
      cep: "01305000",
      lat: -23.55,
      lng: -46.65,
    },
    {
      ibgeCode: 3550308,
      street: "Rua dos Pinheiros",
      neighbourhood: "Pinheiros",
      cep: "05422000",
      lat: -23.56,
      lng: -46.68,
    },
    {
      ibgeCode: 3509502,
      street: "Rua Coronel Quirino",
      neighbourhood: "Cambuí",
      cep: "13025000",
      lat: -22.89,
      lng: -47.05,
    },
  ]),
);

async function dragPin(lat: number, lng: number) {
  await pressControl("Adjust the pin");
  await fireEventAsync(await screen.findByTestId("map"), "pinDragEnd", { lat, lng });
}

async function selectTypedStreet(street: string) {
  await pressControl("Street");
  await fillFields({ [STREET_QUERY_FIELD]: street });
  await pressControl(`Use “${street}”`);
}

async function selectCampinas() {
  await pressControl("City");
  await fillFields({ "City name": "campinas" });
  await pressControl("Campinas - SP");
}

it("saves the street, city and pin that are suggested for CEP 13.025-000", async () => {
  const { fetchOffice } = await openEditor(server, await createPublishedOffice(server), "address");

  await fillFields({ "CEP (optional)": "13.025-000" });
  await pressControl("Rua Coronel Quirino");
  await pressControl("Confirm on the map");
  await pressControl("Confirm location");

  await screen.findByText("Your listing");
  expect(await fetchOffice()).toMatchObject({
    street: "Rua Coronel Quirino",
    neighbourhood: "Cambuí",
    city: "Campinas",
    cep: "13025000",
    lat: -22.89,
    lng: -47.05,
  });
});

it("ignores the suggestions for an earlier text that arrive late", async () => {
  const { device } = await openEditor(
    server,
    await createDraftOffice(server, { street: null }),
    "address",
  );
  const countRequests = () =>
    device.network.requests.filter((request) => request === "GET /addresses").length;
  const resumeRequests = device.network.pauseRequests("GET /addresses");
  await pressControl("Street");

  await fillFields({ [STREET_QUERY_FIELD]: "r. augusta" });
  await waitFor(() => expect(countRequests()).toBe(1));
  await fillFields({ [STREET_QUERY_FIELD]: "pinheiros" });
  await waitFor(() => expect(countRequests()).toBe(2));
  resumeRequests();
  await waitUntilIdle();

  expect(screen.getByText("Rua dos Pinheiros")).toBeOnTheScreen();
  expect(screen.queryByText("Rua Augusta")).toBeNull();
});

it("accepts a typed street while the suggestions fail", async () => {
  const { device } = await openEditor(server, await createDraftOffice(server), "address");
  device.network.failRequests("GET /addresses");

  await selectTypedStreet("Rua Nova");

  expect(screen.getByText("Rua Nova")).toBeOnTheScreen();
});

it("saves a typed street with its own pin, and without the previous CEP", async () => {
  const { fetchOffice } = await openEditor(server, await createDraftOffice(server), "address");

  await selectTypedStreet("Rua Nova");
  await fillFields({ Neighbourhood: "Santana" });
  await pressControl("Confirm on the map");
  await fireEventAsync(await screen.findByTestId("map"), "mapPress", { lat: -23.5, lng: -46.62 });
  await pressControl("Confirm location");

  await screen.findByText("Your listing");
  expect(await fetchOffice()).toMatchObject({
    street: "Rua Nova",
    cep: null,
    lat: -23.5,
    lng: -46.62,
  });
});

describe.each([
  ["street", () => selectTypedStreet("Rua Nova")],
  ["city", selectCampinas],
])("a new %s", (_field, changeLocation) => {
  it("clears the CEP and the neighbourhood", async () => {
    await openEditor(server, await createDraftOffice(server), "address");

    await changeLocation();

    expect(screen.getByLabelText("CEP (optional)")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Neighbourhood")).toHaveDisplayValue("");
  });

  it("keeps a CEP that was typed just before", async () => {
    await openEditor(server, await createDraftOffice(server), "address");
    await fillFields({ "CEP (optional)": "02012-000" });

    await changeLocation();

    expect(screen.getByLabelText("CEP (optional)")).toHaveDisplayValue("02012-000");
  });

  it("cannot be confirmed with the previous pin", async () => {
    await openEditor(server, await createDraftOffice(server), "address");
    await changeLocation();
    await fillFields({ Neighbourhood: "Centro" });

    await pressControl("Confirm on the map");

    expect((await screen.findByTestId("map")).props.pin).toBeNull();
    expect(screen.getByRole("button", { name: "Confirm location" })).toBeDisabled();
  });
});

it.each([
  ["Number", "Confirm on the map"],
  ["Complement", "Save"],
])("after a change of %s, the next action is %s", async (label, expectedButton) => {
  await openEditor(server, await createDraftOffice(server), "address");

  await fillFields({ [label]: "900" });

  expect(screen.getByRole("button", { name: expectedButton })).toBeOnTheScreen();
});

it("centres the map on a newly chosen city", async () => {
  await openEditor(server, await createDraftOffice(server), "address");
  await selectCampinas();
  await fillFields({ Neighbourhood: "Centro" });

  await pressControl("Confirm on the map");

  const { region } = (await screen.findByTestId("map")).props;
  expect(region).toMatchObject({ lat: -22.9056, lng: -47.0608 });
});

it("restores an unsaved pin after a restart", async () => {
  const { device, office } = await openEditor(server, await createDraftOffice(server), "address");
  await dragPin(-23.5, -46.62);

  await restartApp(device, { route: `/editor/${office.id}/address` });
  await pressControl("Confirm on the map");

  expect((await screen.findByTestId("map")).props.pin).toEqual({ lat: -23.5, lng: -46.62 });
});

it("warns about a pin in Rio de Janeiro for an office in São Paulo", async () => {
  await openEditor(server, await createDraftOffice(server), "address");

  await dragPin(-22.9, -43.2);

  expect(await screen.findByText(/km from the centre of São Paulo/)).toBeOnTheScreen();
});

it("names the cause when a pin in Buenos Aires is refused", async () => {
  await openEditor(server, await createDraftOffice(server), "address");

  await dragPin(-34.6, -58.4);
  await pressControl("Confirm location");

  expect(await screen.findByText("Place the pin inside Brazil.")).toBeOnTheScreen();
});

it("shows the address without its fields while a confirmed booking locks it", async () => {
  await openEditor(server, await createConfirmedBooking(server), "address");

  expect(await screen.findByText("Avenida Paulista, 1578, Sala 42")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Number")).toBeNull();
});

it("explains a save that is refused because a booking arrived during the edit", async () => {
  const ownedOffice = await createPublishedOffice(server);
  await openEditor(server, ownedOffice, "address");
  await fillFields({ Complement: "Sala 7" });
  await createConfirmedBooking(server, ownedOffice);

  await pressControl("Save");

  expect(await screen.findByText(/^A booking arrived before your changes/)).toBeOnTheScreen();
});
