const { cp, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

// The Expo CLI generates raw/keep.xml for the bundle's assets, which would replace a namesake.
const KEEP_RULES_FILE = 'raw/alert_resources_keep.xml';

/** Notifee looks both resources up by name, so the resource shrinker finds no reference to them. */
function createKeepRules({ iconPath, soundPath }) {
  const resources = `@drawable/${path.parse(iconPath).name},@raw/${path.parse(soundPath).name}`;
  return `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resources}" />\n`;
}

function withAndroidResources(config, { iconPath, soundPath }) {
  async function copyResources(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
    const copyResource = (sourcePath, directoryName) =>
      cp(
        path.resolve(projectRoot, sourcePath),
        path.join(resourceDirectory, directoryName, path.basename(sourcePath)),
      );

    await copyResource(iconPath, 'drawable-xxxhdpi');
    await copyResource(soundPath, 'raw');
    await writeFile(
      path.join(resourceDirectory, KEEP_RULES_FILE),
      createKeepRules({ iconPath, soundPath }),
    );
    return modConfig;
  }

  return withDangerousMod(config, ['android', copyResources]);
}

function withIosSound(config, { soundPath }) {
  return withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const filepath = `${projectName}/${path.basename(soundPath)}`;
    await cp(path.resolve(projectRoot, soundPath), path.join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      isBuildFile: true,
      project: modConfig.modResults,
    });
    return modConfig;
  });
}

/** Adds the trip offer alert's sound and status bar icon. Each file's name is its resource name. */
module.exports = function withAlertResources(config, resourcePaths) {
  return withIosSound(withAndroidResources(config, resourcePaths), resourcePaths);
};
