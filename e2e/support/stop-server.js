const { once } = require('node:events');

/** Global teardown: stops the API, which drops its temporary database. */
module.exports = async function stopServer() {
  if (globalThis.serverProcess?.kill()) {
    await once(globalThis.serverProcess, 'exit');
  }
};
