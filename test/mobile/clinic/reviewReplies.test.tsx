import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createPublishedOffice } from "../../support/factories/offices";
import { createRepliedReview, createReviewedBooking } from "../../support/factories/reviews";

const server = setUpAppTests();

function openReviews({ owner, office }) {
  return renderApp(server, { signedInAs: owner, route: `/office-reviews/${office.id}` });
}

describe("the owner's reviews", () => {
  it("open from the notification of a new review", async () => {
    const { owner } = await createReviewedBooking(server);
    await renderApp(server, { signedInAs: owner, route: "/notifications" });

    await pressControl(/Nova avaliação/);

    expect(await screen.findByRole("button", { name: "Reply to Ana S." })).toBeOnTheScreen();
  });

  it("open from the office, with an empty state", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: owner, route: `/editor/${office.id}` });

    await pressControl("Read and reply to reviews");

    expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
  });
});

describe("the reply form", () => {
  it("starts with the published reply", async () => {
    await openReviews(await createRepliedReview(server));

    await pressControl("Edit reply to Ana S.");

    expect(await screen.findByLabelText("Your reply")).toHaveDisplayValue("Volte sempre!");
  });

  it("keeps typed text when it is closed and reopened", async () => {
    await openReviews(await createReviewedBooking(server));
    await pressControl("Reply to Ana S.");
    await fillFields({ "Your reply": "Obrigado" });

    await pressControl("Close");
    await pressControl("Reply to Ana S.");

    expect(await screen.findByLabelText("Your reply")).toHaveDisplayValue("Obrigado");
  });
});
