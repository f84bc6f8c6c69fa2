const path = require('node:path');

module.exports = {
  dependencies: {
    'store-billing': { root: path.join(__dirname, 'modules/store-billing') },
  },
};
