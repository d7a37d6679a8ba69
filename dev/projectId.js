module.exports = { PROJECT_ID: 'demo-setout' };
