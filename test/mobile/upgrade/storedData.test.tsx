import { userSchema } from "@meumocho/contracts";
import { screen } from "@testing-library/react-native";

import { usePreferencesStore } from "@/stores/preferencesStore";
import { useSearchFiltersStore } from "@/stores/searchStore";
import { useSessionStore } from "@/stores/sessionStore";

import { bookingIds, officeIds, seriesIds } from "../../server/upgrade/fixtures/0.1.0/ids.json";
import { pressControl, waitUntilIdle } from "../../support/app";
import { setUpUpgradedApp } from "./upgradedApp";

const launchUpgradedApp = setUpUpgradedApp();

const DRAFT_ROUTE = `/editor/${officeIds.draft}`;

describe("the query cache of 0.1.0, offline", () => {
  it.each([
    ["the address", `/bookings/${bookingIds.confirmed}`, /Avenida Paulista, 1578/],
    ["the door code", `/bookings/${bookingIds.confirmed}`, /A senha da porta é 4821/],
    ["an unpaid booking", `/bookings/${bookingIds.unpaid}`, /R\$220\.00/],
    ["an external refund", `/bookings/${bookingIds.externalPartial}`, /R\$50\.00 refunded/],
    ["a refund from the list", `/bookings/${bookingIds.cancelledEarly}`, /R\$200\.00 refunded/],
    ["the upcoming bookings", "/dentist/bookings", /Sala em Manaus/],
    ["the notifications", "/dentist/notifications", /The advertiser cancelled/],
    ["the search results", "/dentist/search", /Sala da Marta/],
    ["the favourites", "/favourites", /Consultório na Paulista/],
    ["an office's reviews", `/offices/${officeIds.paulista}`, /Sala impecável/],
  ])("shows a dentist %s", async (_description, route, expectedText) => {
    await launchUpgradedApp("dentist", route);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  it.each([
    ["the requests", "/advertiser/bookings", /Bruno Reis/],
    ["a series", `/series/${seriesIds.requested}`, /Mar 29/],
    ["the offices", "/advertiser/offices", /Rascunho/],
    ["the selected office's calendar", "/advertiser/calendar", /March 2027/],
    ["the earnings", "/earnings", /R\$1,200\.00/],
  ])("shows an owner %s", async (_description, route, expectedText) => {
    await launchUpgradedApp("owner", route);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });
});

describe("the stores of 0.1.0", () => {
  it("gives the stored user every field of today's schema", async () => {
    await launchUpgradedApp("owner", "/advertiser/profile");

    expect(userSchema.parse(useSessionStore.getState().user)).toMatchObject({
      fullName: "Carlos Lima",
      pendingEmail: null,
    });
  });

  it.each([
    ["/editor/new", "Title", "Sala nova"],
    [`${DRAFT_ROUTE}/rules`, "House rules", "Sem animais."],
    [`${DRAFT_ROUTE}/address`, "Complement", "Sala 7"],
    [`${DRAFT_ROUTE}/prices`, "Afternoon · 13:00–18:00", "180"],
  ])("restore the unsaved edit of %s, offline", async (route, label, expectedValue) => {
    await launchUpgradedApp("owner", route);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(expectedValue);
  });

  it("keep the preferences and the search filters", async () => {
    await launchUpgradedApp("dentist", "/dentist/search");

    expect(usePreferencesStore.getState()).toMatchObject({ language: "en", theme: "dark" });
    expect(useSearchFiltersStore.getState()).toMatchObject({
      uf: "SP",
      city: "São Paulo",
      period: "afternoon",
      equipment: ["autoclave"],
    });
  });

  it("keep the calendar export of a booking", async () => {
    await launchUpgradedApp("dentist", `/bookings/${bookingIds.confirmed}`);

    await pressControl("Add to calendar");

    expect(screen.getByText("Add it again?")).toBeOnTheScreen();
  });
});

describe("the session of 0.1.0, online", () => {
  it("refreshes a cached booking", async () => {
    await launchUpgradedApp("dentist", `/bookings/${bookingIds.declined}`, { isOnline: true });

    // A list item has no timeline, so this control comes from the response.
    await pressControl("Timeline");

    expect(await screen.findByText("Booking created")).toBeOnTheScreen();
  });

  it("saves an unsaved edit", async () => {
    await launchUpgradedApp("owner", `${DRAFT_ROUTE}/rules`, { isOnline: true });
    await screen.findByText("Discard changes");

    await pressControl("Save");
    await waitUntilIdle();

    expect(screen.queryByText("Discard changes")).toBeNull();
  });

  it("completes a queued upload", async () => {
    await launchUpgradedApp("owner", `${DRAFT_ROUTE}/media`, { isOnline: true });

    await pressControl("Retry");

    expect(await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" })).toBeOnTheScreen();
  });
});
