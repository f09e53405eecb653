const { default: DefaultSequencer } = require("@jest/test-sequencer");

/** Without cached durations Jest runs small files last, and these import a long table of cases. */
module.exports = class LostResponsesFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const firstTests = tests.filter((test) => test.path.includes("lostResponses"));
    return [...new Set([...firstTests, ...super.sort(tests)])];
  }
};
