// Jest reports a worker that is still running 500 ms after its last test. Disposing of a worker's
// heap can take longer, and `process.exit` skips that. A leaked timer still prevents `beforeExit`.
process.once("beforeExit", () => process.exit());
