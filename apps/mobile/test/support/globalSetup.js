const { fork } = require('node:child_process');

/** Jest's sandbox cannot load the server, so it runs in a process of its own, which ends with this one. */
module.exports = async () => {
  const servers = fork(require.resolve('./servers.mts'), { execArgv: ['--import', 'tsx'] });
  const addresses = await new Promise((resolve, reject) => {
    servers.once('message', resolve).once('exit', () => reject(new Error('The test servers did not start.')));
  });
  Object.assign(process.env, addresses);
  servers.unref();
  servers.channel.unref();
};
