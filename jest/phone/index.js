// A scripted phone. The libraries' own JavaScript runs; only their native halves are stand-ins.
const parts = [
  require('./dateDialogs'),
  require('./disk'),
  require('./notifications'),
  require('./sheets'),
  require('./store'),
];

const phone = {};
const nativeModules = {};
for (const { modules, ...controls } of parts) {
  Object.assign(phone, controls);
  Object.assign(nativeModules, modules);
}

const resetPhone = () => Object.values(phone).forEach(part => part.reset());

module.exports = { phone, nativeModules, resetPhone };
