const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

const { replacePermission } = require('./replacePermission');

const DEVELOPMENT_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Gives development builds, which load their bundle from Metro, the INTERNET permission that
 * `android.blockedPermissions` removes. A build type's manifest overrides the main one.
 */
module.exports = function withDevelopmentInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEVELOPMENT_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const xml = await XML.readXMLAsync({ path: manifestPath });
        replacePermission(xml.manifest, 'android.permission.INTERNET');
        await XML.writeXMLAsync({ path: manifestPath, xml });
      }
      return modConfig;
    },
  ]);
};
