import { existsSync, readFileSync } from 'node:fs';

import { AVATAR_CHARACTERS, FRIENDS_LINK, LINK_PREFIX, TODAY_LINK } from '@fernday/domain';
import { widgetStrings } from '@fernday/strings';
import { XMLValidator } from 'fast-xml-parser';
import { parse } from 'plist';

function readText(relativePath: string): string {
  return readFileSync(`ios/${relativePath}`, 'utf8');
}

function readPlist(relativePath: string) {
  return parse(readText(relativePath)) as Record<string, any>;
}

/** Returns the file's `static let name = "value"` declarations. */
function readSwiftConstants(relativePath: string): Record<string, string> {
  const declarations = readText(relativePath).matchAll(/static let (\w+) = .*?"(.*)"/g);
  return Object.fromEntries([...declarations].map(([, name, value]) => [name, value]));
}

describe('the app', () => {
  const info = readPlist('Fernday/Info.plist');

  it.each([
    'Camera',
    'FaceID',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ])('has a usage description for %s', resourceName => {
    expect(info[`NS${resourceName}UsageDescription`]).toMatch(/^Fernday .+\.$/);
  });

  it('registers the scheme of its links', () => {
    expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(LINK_PREFIX);
  });

  it('claims the links of the host that the Podfile configures', () => {
    expect(readPlist('Fernday/Fernday.entitlements')).toMatchObject({
      'com.apple.developer.associated-domains': ['applinks:$(FERNDAY_INVITE_HOST)'],
    });
    expect(readText('Podfile')).toContain("attributes['FERNDAY_INVITE_HOST']");
  });

  it.each(['connectionOptions.userActivities', 'continue userActivity'])(
    'receives a universal link from %s',
    source => {
      expect(readText('Fernday/SceneDelegate.swift')).toContain(source);
    },
  );

  it('names a scene delegate that exists', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`Fernday/${className}.swift`)).toContain(`class ${className}:`);
  });

  it('has a well-formed launch storyboard', () => {
    const storyboard = readText(`Fernday/${info.UILaunchStoryboardName}.storyboard`);

    expect(XMLValidator.validate(storyboard)).toBe(true);
  });

  it('is permitted to run the background tasks that it registers', () => {
    const { refreshIdentifier, processingIdentifier } = readSwiftConstants(
      'Fernday/BackgroundSync.swift',
    );

    expect(info).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: [refreshIdentifier, processingIdentifier],
      UIBackgroundModes: ['fetch', 'processing'],
    });
  });

  it('disables the HTTP cache', () => {
    expect(readText('Fernday/AppDelegate.swift')).toMatch(/URLCache\.shared = .*diskCapacity: 0/);
  });

  it('reports the colour scheme to a runtime that started in the background', () => {
    expect(readText('Fernday/SceneDelegate.swift')).toContain('.RCTUserInterfaceStyleDidChange');
  });

  it('sets NSPrivacyTracking to false', () => {
    expect(readPlist('Fernday/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

it.each(['Fernday', 'FerndayWidget'])(
  'entitles %s to the App Group of the widget store',
  targetName => {
    const { appGroupIdentifier } = readSwiftConstants('Shared/WidgetStore.swift');

    expect(readPlist(`${targetName}/${targetName}.entitlements`)).toMatchObject({
      'com.apple.security.application-groups': [appGroupIdentifier],
    });
  },
);

describe('the widget extension', () => {
  const isMissingAsset = (name: string) => !existsSync(`ios/FerndayWidget/Assets.xcassets/${name}`);

  it('is a WidgetKit extension', () => {
    expect(readPlist('FerndayWidget/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('uses the shared strings', () => {
    const { name, description, today, captureToday, locked, noFriendMoments } = widgetStrings;

    expect(readSwiftConstants('FerndayWidget/WidgetStrings.swift')).toEqual({
      name,
      description,
      today,
      captureToday,
      locked,
      noFriendMoments,
    });
  });

  it('uses the shared links', () => {
    expect(readSwiftConstants('FerndayWidget/TodayWidgetView.swift')).toEqual({
      todayUrl: TODAY_LINK,
      friendsUrl: FRIENDS_LINK,
    });
  });

  it('has an image for every avatar character', () => {
    const imageSets = AVATAR_CHARACTERS.map(character => `avatar-${character}.imageset`);

    expect(imageSets.filter(isMissingAsset)).toEqual([]);
  });

  it.each(['Tiles', 'TodayWidgetView'])('has every colour that %s.swift names', fileName => {
    const colorNames = readText(`FerndayWidget/${fileName}.swift`).match(/(?<=Color\(")\w+/g);

    expect(colorNames?.map(name => `${name}.colorset`).filter(isMissingAsset)).toEqual([]);
  });
});
