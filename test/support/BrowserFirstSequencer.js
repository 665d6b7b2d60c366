const Sequencer = require("@jest/test-sequencer").default;

const isBrowserTest = (test) => test.context.config.displayName.name === "browser";

/** The browser tests build the preview and take the longest, so the rest runs beside them. */
module.exports = class BrowserFirstSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(isBrowserTest),
      ...sortedTests.filter((test) => !isBrowserTest(test)),
    ];
  }
};
