// Usage: node scripts/withEmulators.js <command> [arguments]
const { quote } = require('shell-quote');
const { runWithEmulators } = require('./support/runWithEmulators');

runWithEmulators(quote(process.argv.slice(2))).then(process.exit);
