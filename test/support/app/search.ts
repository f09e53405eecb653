import { screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { createPublishedOffice } from "../factories/offices";
import { CAMPINAS } from "../factories/search";
import { createDentist } from "../factories/users";
import { waitUntilIdle } from "./appProcess";
import { fillFields, pressControl } from "./interactions";
import { renderApp } from "./renderApp";

/** Launches the app on Search, as a new dentist. */
export async function openSearch(
  server: { url: string },
  options: Parameters<typeof renderApp>[1] = {},
) {
  const dentist = await createDentist(server, { language: "en" });
  const device = await renderApp(server, { signedInAs: dentist, ...options });
  await screen.findByRole("button", { name: "Search filters" });
  await waitUntilIdle();
  return { dentist, device };
}

async function pressDate(date: string) {
  const name = dayjs(date).format("dddd, MMMM D, YYYY");
  if (!screen.queryByLabelText(name)) await pressControl("Next month");
  await pressControl(name);
}

export function typeLocation(text: string) {
  return fillFields({ "City or neighbourhood": text });
}

interface FilterInput {
  state?: string;
  city?: string;
  /** One date, or both ends of a range. */
  dates?: string[];
  period?: string;
  equipment?: string[];
}

/** Fills in the filter sheet and searches. Options are named by their labels. */
export async function applyFilters({ state, city, dates, period, equipment = [] }: FilterInput) {
  await pressControl("Search filters");
  if (state) {
    await pressControl("State");
    await pressControl(state, "radio");
  }
  if (city) await typeLocation(city);
  if (dates) {
    await pressControl("Dates");
    for (const date of dates) await pressDate(date);
    await pressControl("Done");
  }
  if (period) await pressControl(period, "radio");
  for (const label of equipment) await pressControl(label, "checkbox");
  await pressControl("Search");
  await waitUntilIdle();
}

/** The titles of the rendered office cards, in order. */
export function getCardTitles() {
  return screen
    .queryAllByLabelText(/^Favourite: /)
    .map((checkbox) => checkbox.props.accessibilityLabel.replace("Favourite: ", ""));
}

export async function selectSort(option: string) {
  await pressControl(/^Sort: /);
  await pressControl(option, "radio");
  await waitUntilIdle();
}

/** Returns the office in São Paulo. Only the one in Campinas has a microscope. */
export async function createOfficesInTwoCities(server) {
  const { owner } = await createPublishedOffice(server, {
    ...CAMPINAS,
    title: "Sala Cambuí",
    equipment: ["operating_microscope"],
  });
  return createPublishedOffice(server, { owner, title: "Sala Paulista" });
}
