import { renderApp } from "../../support/app";
import type { createDraftOffice } from "../../support/factories/offices";

export const MORNING_FIELD = "Morning · 07:00–12:00";

/** Launches the app as the owner, on `step` or else on the office's overview. */
export async function openEditor(
  server: { url: string },
  { owner, office }: Awaited<ReturnType<typeof createDraftOffice>>,
  step = "",
) {
  const device = await renderApp(server, {
    signedInAs: owner,
    route: `/editor/${office.id}/${step}`,
  });
  const fetchOffice = async () => (await owner.get(`/offices/${office.id}`)).body;
  return { device, office, fetchOffice };
}
