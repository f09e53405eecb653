// Sums the JSON reports that the arguments name. Vitest and Jest write the same format.
import { readFileSync } from "node:fs";

let passedCount = 0;
let failedCount = 0;
for (const reportPath of process.argv.slice(2)) {
  const report = JSON.parse(readFileSync(reportPath, "utf8"));
  passedCount += report.numPassedTests;
  failedCount += report.numFailedTests;
}
console.log(`${passedCount} passed, ${failedCount} failed`);
