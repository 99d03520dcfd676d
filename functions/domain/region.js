// Where the functions run.

module.exports = { REGION: 'europe-west1' };
