// Lets a Node script require the app's ES modules.
require('@babel/register')({
  configFile: false,
  cache: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
