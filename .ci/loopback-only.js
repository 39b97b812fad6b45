// Expo's CLI probes its port on every network interface, and no flag disables that.
// Preloaded through NODE_OPTIONS, this file keeps every listener on the loopback address.
const net = require('node:net');
const os = require('node:os');

const LOOPBACK_HOST = '127.0.0.1';
const originalListen = net.Server.prototype.listen;

net.Server.prototype.listen = function listen(target, ...rest) {
  if (typeof target === 'number' && typeof rest[0] !== 'string') {
    const definedArguments = rest.filter((argument) => argument !== undefined && argument !== null);
    return originalListen.call(this, target, LOOPBACK_HOST, ...definedArguments);
  }
  if (target?.port !== undefined && !target.host) {
    return originalListen.call(this, { ...target, host: LOOPBACK_HOST }, ...rest);
  }
  return originalListen.call(this, target, ...rest);
};

os.networkInterfaces = () => ({});
