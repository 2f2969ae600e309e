import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from '@bacons/xcode/json';

import { version } from '../../package.json';

const PROJECT_DIRECTORY = 'ios/Fernday.xcodeproj';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const PLUG_INS_DESTINATION = 13;

/** `pod install` and `npm run build:tiles` create these. */
const GENERATED_PATH_PATTERN = /^(ios\/Pods|assets\/map-tiles)/;

const projectText = readFileSync(`${PROJECT_DIRECTORY}/project.pbxproj`, 'utf8');
const { objects, rootObject } = parse(projectText) as Record<string, any>;
const project = objects[rootObject];

/** Returns `[id, path]` for the group or file `id` and its descendants, except build products. */
function listPaths(id: string, parentDirectory: string): [string, string][] {
  const { path: relativePath = '', children = [], sourceTree } = objects[id];
  if (sourceTree === 'BUILT_PRODUCTS_DIR') {
    return [];
  }
  const fullPath = path.posix.join(parentDirectory, relativePath);
  return [[id, fullPath], ...children.flatMap((childId: string) => listPaths(childId, fullPath))];
}

const pathsById = new Map(listPaths(project.mainGroup, 'ios'));

function resolveIds(ids: string[]) {
  return ids.map(id => objects[id]);
}

function getTarget(name: string) {
  return resolveIds(project.targets).find(target => target.name === name);
}

function getBuildPhase(targetName: string, type: string) {
  return resolveIds(getTarget(targetName).buildPhases).find(phase => phase.isa === type);
}

function listBuildSettings(owner: { buildConfigurationList: string }) {
  const configurations = resolveIds(objects[owner.buildConfigurationList].buildConfigurations);
  return configurations.map(configuration => configuration.buildSettings);
}

it('resolves every object id in the project and its scheme', () => {
  const schemeText = readFileSync(`${PROJECT_DIRECTORY}/xcshareddata/xcschemes/Fernday.xcscheme`);

  const ids = `${projectText}${schemeText}`.match(OBJECT_ID_PATTERN);

  expect(ids?.filter(id => !(id in objects))).toEqual([]);
});

it('refers only to files that exist', () => {
  const committedPaths = [...pathsById.values()].filter(
    filePath => !GENERATED_PATH_PATTERN.test(filePath),
  );

  expect(committedPaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

describe.each([
  ['Fernday', 'app.fernday'],
  ['FerndayWidget', 'app.fernday.widget'],
])('the target %s', (targetName, bundleIdentifier) => {
  it('compiles exactly its own and the shared sources', () => {
    const expectedPaths = [`ios/${targetName}`, 'ios/Shared']
      .flatMap(directory => readdirSync(directory).map(fileName => `${directory}/${fileName}`))
      .filter(filePath => /\.(swift|m)$/.test(filePath));

    const buildFiles = resolveIds(getBuildPhase(targetName, 'PBXSourcesBuildPhase').files);

    expect(buildFiles.map(file => pathsById.get(file.fileRef)).sort()).toEqual(
      expectedPaths.sort(),
    );
  });

  it('has its own bundle identifier, Info.plist and entitlements in Debug and Release', () => {
    const expectedSettings = {
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      PRODUCT_BUNDLE_IDENTIFIER: bundleIdentifier,
    };

    expect(listBuildSettings(getTarget(targetName))).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });
});

it('embeds the widget extension in the app', () => {
  const embedPhase = getBuildPhase('Fernday', 'PBXCopyFilesBuildPhase');

  expect(embedPhase.dstSubfolderSpec).toBe(PLUG_INS_DESTINATION);
  expect(resolveIds(embedPhase.files)).toMatchObject([
    { fileRef: getTarget('FerndayWidget').productReference },
  ]);
});

it('bundles the map tiles and the privacy manifest', () => {
  const buildFiles = resolveIds(getBuildPhase('Fernday', 'PBXResourcesBuildPhase').files);

  expect(buildFiles.map(file => pathsById.get(file.fileRef))).toEqual(
    expect.arrayContaining(['assets/map-tiles', 'ios/Fernday/PrivacyInfo.xcprivacy']),
  );
});

it('has the version of package.json', () => {
  const versions = listBuildSettings(project).map(settings => settings.MARKETING_VERSION);

  expect(versions).toEqual([version, version]);
});
