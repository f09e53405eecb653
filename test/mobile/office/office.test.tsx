import { listDates } from "@meumocho/contracts";
import { act, screen } from "@testing-library/react-native";

import { getSelectionKey } from "@/helpers/office/availability";
import { setSelectedSlots } from "@/stores/checkoutStore";

import {
  fillFields,
  goOffline,
  pressControl,
  renderApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openNewOffice } from "../../support/app/checkoutSteps";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

async function openOffice(office, viewer = undefined) {
  const signedInAs = viewer ?? (await createDentist(server));
  return renderApp(server, { signedInAs, route: `/offices/${office.id}` });
}

describe("content", () => {
  it.each([
    ["description", "Sala equipada, a dois minutos do metrô."],
    ["equipment", "Autoclave"],
    ["rules", "Deixe a sala limpa."],
  ])("shows the office's %s", async (_field, expectedText) => {
    await openNewOffice(server);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the address to a dentist with a confirmed booking", async () => {
    const { dentist, office } = await createConfirmedBooking(server);

    await openOffice(office, dentist);

    expect(await screen.findByText("Avenida Paulista, 1578, Sala 42")).toBeOnTheScreen();
  });

  it("hides the address in the owner's preview", async () => {
    const { office, owner } = await createPublishedOffice(server);

    await openOffice(office, owner);

    expect(await screen.findByText("Preview")).toBeOnTheScreen();
    expect(screen.queryByText(/Avenida Paulista|01310|4821/)).toBeNull();
  });

  it("disables Book in the owner's preview", async () => {
    const { office, owner } = await createPublishedOffice(server);

    await openOffice(office, owner);
    await waitUntilIdle();

    expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  });

  it("disables Book for a paused office", async () => {
    const { office, owner } = await createPublishedOffice(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    await openOffice(office);

    expect(await screen.findByText("Not taking bookings")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  });

  it("shows the cached prices after an offline cold start", async () => {
    const { device, route } = await openNewOffice(server);

    await restartApp(device, { route, isOffline: true });

    expect(await screen.findByLabelText("Evening · 18:00–22:00: R$250")).toBeOnTheScreen();
  });

  it("disables Book offline", async () => {
    await openNewOffice(server);
    await pressControl("Evening", "checkbox");

    await goOffline();

    expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  });
});

describe("calendar", () => {
  it("opens on the searched date with each period's hours and price", async () => {
    await openNewOffice(server, "2027-05-18");

    expect(await screen.findByRole("button", { name: "Tuesday, May 18, 2027" })).toBeSelected();
    expect(screen.getByRole("checkbox", { name: "Evening" })).toHaveAccessibilityValue({
      text: "18:00–22:00, R$250",
    });
  });

  it.each([
    ["selects the searched evening of one date", "date=2027-03-09&period=evening", "R$275.00"],
    ["shows the searched period's price instead of the lowest", "period=evening", "from R$250"],
  ])("%s", async (_name, query, expectedText) => {
    const { office } = await createPublishedOffice(server);
    const signedInAs = await createDentist(server);

    await renderApp(server, { signedInAs, route: `/offices/${office.id}?${query}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("replaces a date's periods with the full day in the running total", async () => {
    await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Evening", "checkbox");
    await screen.findByText("R$495.00");

    await pressControl("Full day", "checkbox");

    expect(screen.getByText("R$550.00")).toBeOnTheScreen();
  });

  it("refuses a 31st slot", async () => {
    const { office } = await openNewOffice(server);
    const slots = listDates("2027-04-01", "2027-04-29").map((date) => ({
      date,
      period: "morning" as const,
    }));
    const selectionKey = getSelectionKey(office.id, { date: "2027-03-09" });
    await act(async () => setSelectedSlots(selectionKey, slots));

    await pressControl("Morning", "checkbox");

    expect(screen.getByText(/^A booking holds at most 30 periods/)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Afternoon" })).toBeDisabled();
  });
});

describe("reviews and moderation", () => {
  it("loads the oldest of four reviews with the second page", async () => {
    const { office, owner } = await createPublishedOffice(server);
    for (const text of ["Primeira", "Segunda", "Terceira", "Quarta"]) {
      await createReviewedBooking(server, { office, owner, text });
    }
    await openOffice(office);
    await screen.findByText("Quarta");
    expect(screen.queryByText("Primeira")).toBeNull();

    await pressControl("Show more reviews");

    expect(await screen.findByText("Primeira")).toBeOnTheScreen();
  });

  it.each([
    ["office", "Office options"],
    ["review", "Options for the review by Ana S."],
  ])("reports the %s", async (kind, menuName) => {
    const context = await createReviewedBooking(server);
    const device = await openOffice(context.office);
    await pressControl(menuName);
    await pressControl(`Report this ${kind}`);

    await pressControl("False or misleading", "radio");
    await fillFields({ "Details (optional)": "Não é verdade." });
    await pressControl("Send report");

    expect(await screen.findByText("Report sent")).toBeOnTheScreen();
    expect(device.network.requests).toContain(`POST /${kind}s/${context[kind].id}/report`);
  });

  it("hides a review when its author is blocked", async () => {
    const { office } = await createReviewedBooking(server);
    await openOffice(office);
    await pressControl("Options for the review by Ana S.");

    await pressControl("Block the author");
    await pressControl("Block");

    await waitUntilIdle();
    expect(screen.queryByText("Sala impecável.", { includeHiddenElements: true })).toBeNull();
  });

  it("undoes the block of an owner from the list of blocked users", async () => {
    const { device } = await openNewOffice(server);
    await pressControl("Office options");
    await pressControl("Block the advertiser");
    await pressControl("Block");
    await restartApp(device, { route: "/account/blocked" });

    await pressControl("Unblock Advertiser of “Consultório na Paulista”");

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });
});
