const { createMetroConfig } = require('./scripts/metro/create-metro-config');

module.exports = createMetroConfig(__dirname);
