import { screen, waitFor } from "@testing-library/react-native";

import { pressControl, restartApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { createOfficesInTwoCities, getCardTitles, openSearch } from "../../support/app/search";
import { createPublishedOffice } from "../../support/factories/offices";

const server = setUpAppTests();

describe("favourites", () => {
  it("lists the office whose Favourite checkbox was checked", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);

    await pressControl("Favourite: Sala Cambuí", "checkbox");
    await pressControl("Favourites");

    await waitFor(() => expect(getCardTitles()).toEqual(["Sala Cambuí"]));
  });

  it("unchecks Favourite in Search after a removal in Favourites", async () => {
    const { office } = await createPublishedOffice(server, { title: "Sala Paulista" });
    const { dentist, device } = await openSearch(server);
    await dentist.put(`/me/favourites/${office.id}`);
    await restartApp(device);
    await pressControl("Favourites");

    await pressControl("Favourite: Sala Paulista", "checkbox");
    await pressControl("Search offices");

    expect(await screen.findByLabelText("Favourite: Sala Paulista")).not.toBeChecked();
  });

  it("shows a paused office as not taking bookings, without its price", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });
    const { dentist } = await openSearch(server);
    await dentist.put(`/me/favourites/${office.id}`);

    await pressControl("Favourites");

    expect(await screen.findByText("Not taking bookings now")).toBeOnTheScreen();
    expect(screen.queryByText("from R$200")).toBeNull();
  });

  it("saves the favourite on Retry after a 500", async () => {
    const { office } = await createPublishedOffice(server, { title: "Sala Paulista" });
    const { dentist, device } = await openSearch(server);
    const restoreRequests = device.network.failRequests(/^PUT /);
    await pressControl("Favourite: Sala Paulista", "checkbox");
    await screen.findByText("Could not update your favourites");
    restoreRequests();

    await pressControl("Retry");
    await waitUntilIdle();

    expect((await dentist.get("/me/favourites")).body.items).toMatchObject([{ id: office.id }]);
  });
});
