/* global globalThis */
// Evaluates to the property names of each built-in of the engine that runs this script, as in
// `{ "Array.prototype": "at concat …" }`. On Hermes, it prints the contents of hermesBuiltIns.json.
(() => {
  const builtIns = {};

  function addBuiltIn(path, value) {
    if (Object(value) === value) {
      builtIns[path] = Object.getOwnPropertyNames(value).sort().join(' ');
    }
  }

  // Only Hermes' command-line program has these.
  '$262 alert clearTimeout console createHeapSnapshot loadSegment quit setImmediate setTimeout'
    .split(' ')
    .forEach(name => delete globalThis[name]);

  Object.getOwnPropertyNames(globalThis)
    .sort()
    .forEach(name => {
      addBuiltIn(name, globalThis[name]);
      addBuiltIn(`${name}.prototype`, globalThis[name]?.prototype);
    });
  // The prototypes that all typed arrays and all iterators share have no global name.
  addBuiltIn('Int8Array.prototype.__proto__', Object.getPrototypeOf(Int8Array.prototype));
  addBuiltIn(
    '[].keys().__proto__.__proto__',
    Object.getPrototypeOf(Object.getPrototypeOf([].keys())),
  );

  globalThis.print?.(JSON.stringify(builtIns, null, 2));
  return builtIns;
})();
