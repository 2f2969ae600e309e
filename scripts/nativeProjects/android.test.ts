import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { INVITE_PATH_PREFIX, LINK_PREFIX } from '@fernday/domain';
import { widgetStrings } from '@fernday/strings';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

const SOURCE_DIRECTORY = 'android/app/src/main';
const WIDGET_LIBRARY_DIRECTORY = 'node_modules/react-native-android-widget/android/src/main';

type XmlElement = Record<string, string>;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(entryPath => path.extname(entryPath) !== '')
    .map(entryPath => path.join(directory, entryPath));
}

function parseXml(xmlPath: string) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  return new XMLParser(options).parse(readFileSync(xmlPath));
}

/** Returns the resources that `resourcePath` defines, as `@type/name`. */
function listResources(resourcePath: string): string[] {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(resourcePath).name}`];
  }
  const definitions = readFileSync(resourcePath, 'utf8').matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(([, tagName, name]) => `@${tagName}/${name}`);
}

const xmlPaths = listFiles(SOURCE_DIRECTORY).filter(filePath => filePath.endsWith('.xml'));
const { manifest } = parseXml(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
const { application } = manifest;

it('has only well-formed XML files', () => {
  const malformedPaths = xmlPaths.filter(
    xmlPath => XMLValidator.validate(readFileSync(xmlPath, 'utf8')) !== true,
  );

  expect(malformedPaths).toEqual([]);
});

it('defines every resource that an XML file refers to', () => {
  const resources = [SOURCE_DIRECTORY, WIDGET_LIBRARY_DIRECTORY]
    .flatMap(directory => listFiles(`${directory}/res`))
    .flatMap(listResources);

  const references = xmlPaths.flatMap(
    xmlPath => readFileSync(xmlPath, 'utf8').match(/@\w+\/\w+/g) ?? [],
  );

  expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
});

it.each([application.name, application.activity.name, application.receiver.name])(
  'defines the manifest’s class %s',
  (relativeName: string) => {
    const className = relativeName.slice(1);

    const source = readFileSync(`${SOURCE_DIRECTORY}/java/app/fernday/${className}.kt`, 'utf8');

    expect(source).toContain(`class ${className} :`);
  },
);

it('requests only the permissions that the app uses', () => {
  const requestedNames = manifest['uses-permission']
    .filter(({ node }: XmlElement) => node !== 'remove')
    .map(({ name }: XmlElement) => name?.replace('android.permission.', ''));

  expect(requestedNames).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ]);
});

it('registers the scheme of the app’s links', () => {
  const [, linkFilter] = application.activity['intent-filter'];

  expect(`${linkFilter.data.scheme}://`).toBe(LINK_PREFIX);
});

it('claims the invite links of the configured host', () => {
  const [, , inviteFilter] = application.activity['intent-filter'];

  expect(inviteFilter).toMatchObject({
    autoVerify: 'true',
    data: { scheme: 'https', host: '${inviteHost}', pathPrefix: INVITE_PATH_PREFIX },
  });
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(
    'manifestPlaceholders["inviteHost"]',
  );
});

it('opens a link in the running activity', () => {
  expect(application.activity.launchMode).toBe('singleTask');
});

it('describes the widget with the shared strings', () => {
  const { resources } = parseXml(`${SOURCE_DIRECTORY}/res/values/strings.xml`);

  expect(resources.string).toEqual(
    expect.arrayContaining([
      { name: 'widget_name', '#text': widgetStrings.name },
      { name: 'widget_description', '#text': widgetStrings.description },
    ]),
  );
});

it('compiles every library against one version of Play services location', () => {
  const buildScript = readFileSync('android/build.gradle', 'utf8');

  const versions = buildScript.match(/(?<=[pP]layServicesLocationVersion = ")[\d.]+/g);

  expect(versions).toEqual(['21.3.0', '21.3.0']);
});

it('rebuilds the release bundle when the app’s settings change', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  expect(buildScript).toMatch(/inputs\.files\([^)]*"\.\.\/fernday\.config\.json"/);
});

it('checks the app’s settings before it builds the release bundle', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  expect(buildScript).toMatch(
    /createBundleReleaseJsAndAssets.+\s+task\.dependsOn\(checkAppConfig\)/,
  );
});

it.each(['cloud-backup', 'device-transfer'])('excludes all of its data from a %s', ruleName => {
  const rulesPath = `${SOURCE_DIRECTORY}/res/${application.dataExtractionRules.slice(1)}.xml`;

  const { exclude } = parseXml(rulesPath)['data-extraction-rules'][ruleName];

  expect(exclude.map(({ domain }: XmlElement) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

describe('MainActivity', () => {
  const source = readFileSync(`${SOURCE_DIRECTORY}/java/app/fernday/MainActivity.kt`, 'utf8');

  it('drops the notification of a repeated launch intent', () => {
    expect(source).toContain('intent.removeExtra(NOTIFEE_NOTIFICATION_EXTRA)');
  });

  it('reports the colour scheme to a runtime that is already running', () => {
    expect(source).toContain('reactHost?.onConfigurationChanged(this)');
  });
});
