const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

// These run in Node during tests, so they need their Node builds and not the phone's.
const NODE_PACKAGE_PATTERN = /(^|node_modules[\\/])(firebase|@firebase|@grpc|protobufjs)([\\/]|$)/;

module.exports = (request, options) => {
  const isNodePackage =
    NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir);
  return resolveWithoutNativeWorklets(
    request,
    isNodePackage ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
};
