const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit/array');

/**
 * Orders one screen test first, then the Node tests, then the other screen tests. The first one
 * fills the transform cache; otherwise each worker would transform the same modules.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const [screenTests, otherTests] = partition(super.sort(tests), ({ path }) =>
      path.endsWith('.tsx'),
    );
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
