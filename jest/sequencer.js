const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit/array');

/**
 * Runs one screen test beside the Node tests, and the other screen tests last. With an empty
 * cache, each worker that starts a screen test would transform all of React Native itself.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const [screenTests, otherTests] = partition(super.sort(tests), ({ path }) =>
      path.endsWith('.tsx'),
    );
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
