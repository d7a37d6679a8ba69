require('./support/registerBabel');
const fs = require('node:fs');
const path = require('node:path');
const { COLLECTIONS } = require('../domain/collections');
const { renderRules } = require('./rules/renderRules');

fs.writeFileSync(path.join(__dirname, '../firestore.rules'), renderRules(COLLECTIONS));
