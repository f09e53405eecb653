import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../../../support/app";
import { createPublishedOffice } from "../../../support/factories/offices";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

async function setUpToggle(server, { wasFavourite }) {
  const { office } = await createPublishedOffice(server);
  const dentist = await createDentist(server);
  if (wasFavourite) await dentist.put(`/me/favourites/${office.id}`, undefined);
  const name = /^Favourite: /;
  return {
    device: await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` }),
    submit: () => pressControl(name, "checkbox"),
    retry: () => pressControl("Retry"),
    verify: () =>
      expect(screen.getByRole("checkbox", { name, checked: !wasFavourite })).toBeOnTheScreen(),
  };
}

export const favouriteCases: LostResponseCases = {
  addFavourite: (server) => setUpToggle(server, { wasFavourite: false }),
  removeFavourite: (server) => setUpToggle(server, { wasFavourite: true }),
};
