import { BaseSequencer } from "vitest/node";

/** Starts the browser tests first, so that their Metro export overlaps the other files. */
export class BrowserFirstSequencer extends BaseSequencer {
  override async sort(files) {
    const sortedFiles = await super.sort(files);
    const isBrowserTest = ({ moduleId }) => moduleId.includes("/test/browser/");
    return [
      ...sortedFiles.filter(isBrowserTest),
      ...sortedFiles.filter((file) => !isBrowserTest(file)),
    ];
  }
}
