// op-sqlite's own Node build, on better-sqlite3. It has no openAsync.
const node = require('../node_modules/@op-engineering/op-sqlite/node/dist/index.js');

module.exports = {
  ...node,
  openAsync: async options => node.open({ ...options, location: ':memory:' }),
};
