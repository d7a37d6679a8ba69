// UNIMPLEMENTED
function createTeamFunctions() {
  return {};
}

module.exports = { createTeamFunctions };
