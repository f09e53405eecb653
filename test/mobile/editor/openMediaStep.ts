import { waitUntilIdle } from "../../support/app";
import { createDraftOffice, uploadPhotos } from "../../support/factories/offices";
import { openEditor } from "./openEditor";

export async function openMediaStep(server, photoCount = 0) {
  const draft = await createDraftOffice(server);
  const photos = await uploadPhotos(draft.owner, draft.office.id, photoCount);
  const { device, office, fetchOffice } = await openEditor(server, draft, "media");

  /** The server's media, each as its index in `photos`. */
  async function fetchPhotoIndexes() {
    await waitUntilIdle();
    const { media } = await fetchOffice();
    return media.map((item: { id: string }) => photos.findIndex(({ id }) => id === item.id));
  }
  return { device, office, fetchOffice, fetchPhotoIndexes };
}
