const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');
const { handleDevRequest } = require('./server/middleware');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Metro's default is one worker on two cores. Compression costs more build time than it saves locally.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));
config.transformer.minifierConfig.compress = false;
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handleDevRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
