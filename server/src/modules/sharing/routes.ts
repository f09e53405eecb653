import { endpoints, idField } from "@meumocho/contracts";

import { negotiateLanguage } from "../../http/language";
import { defineRoute } from "../../http/route";
import { renderOfficePage, renderUnavailablePage } from "./officePage";
import { findSharedOffice, renderPreviewImage } from "./sharedOffice";

export const sharingRoutes = [
  defineRoute(
    endpoints.getSharedOfficePage,
    async ({ clock, config, db }, { params, origin, request, response }) => {
      const language = negotiateLanguage(request);
      const officeId = idField.safeParse(params.id).data;
      const office = officeId && (await findSharedOffice(db, officeId, clock.now()));
      if (office) response.send(renderOfficePage(config, language, origin, office));
      else response.status(404).send(renderUnavailablePage(config, language));
    },
  ),
  defineRoute(endpoints.getSharedOfficeCover, async (dependencies, { params, response }) => {
    const image = await renderPreviewImage(dependencies, params.id);
    response.type("jpeg").send(image);
  }),
];
