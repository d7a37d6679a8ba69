require('./support/registerBabel');
const { accountExists } = require('../dev/seed/emulatorAdmin');
const { seedSampleFirm } = require('../dev/seed/seedSampleFirm');
const { TEST_LOGINS, TEST_PASSWORD } = require('../dev/testLogins');

async function seedOnce() {
  if (!(await accountExists(TEST_LOGINS.owner.email)))
    await seedSampleFirm({ emailDomain: 'example.com' });
  for (const [role, { email }] of Object.entries(TEST_LOGINS))
    console.log(`Test login (${role}): ${email} / ${TEST_PASSWORD}`);
}

seedOnce();
