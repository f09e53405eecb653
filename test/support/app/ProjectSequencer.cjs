const { default: DefaultSequencer } = require("@jest/test-sequencer");

/**
 * Starts with one file of each project, and then follows Jest's order. Each project has its own
 * transform cache, and concurrent workers on a cold cache all transform the same modules.
 */
module.exports = class ProjectSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTests = sortedTests.filter(
      (test) => test === sortedTests.find(({ context }) => context === test.context),
    );
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
