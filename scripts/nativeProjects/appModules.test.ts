import { readFileSync } from 'node:fs';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const readKotlin = (name: string) => readText(`android/app/src/main/java/app/fernday/${name}.kt`);

it.each([
  ['ScreenAwakeModule', 'setKeepAwakeEnabled', 'platform/native/screenAwake.ts'],
  ['ScreenPrivacyModule', 'setSwitcherCoverEnabled', 'platform/native/screenPrivacy.ts'],
  ['WidgetModule', 'scheduleRefresh', 'widget/androidWidget.tsx'],
])('exports %s.%s on Android, as %s calls it', (moduleName, methodName, adapterPath) => {
  expect(readText(`src/${adapterPath}`)).toContain(`NativeModules.${moduleName}.${methodName}(`);
  expect(readKotlin(moduleName)).toContain(`@ReactMethod\n  fun ${methodName}(`);
  expect(readKotlin('FerndayPackage')).toContain(`${moduleName}.NAME to ::${moduleName}`);
});

it.each([
  ['PhotoLibraryModule', 'saveMedia', 'platform/native/photoLibrary.ts'],
  ['ScreenAwakeModule', 'setKeepAwakeEnabled', 'platform/native/screenAwake.ts'],
  ['ScreenPrivacyModule', 'dismissShareSheet', 'platform/native/screenPrivacy.ts'],
  ['ScreenPrivacyModule', 'setSwitcherCoverEnabled', 'platform/native/screenPrivacy.ts'],
])('exports %s.%s on iOS, as %s calls it', (moduleName, methodName, adapterPath) => {
  expect(readText(`src/${adapterPath}`)).toContain(`NativeModules.${moduleName}.${methodName}(`);
  expect(readText(`ios/Fernday/${moduleName}.swift`)).toContain(`@objc(${methodName}`);
  expect(readText('ios/Fernday/ModuleExports.m')).toContain(`RCT_EXTERN_METHOD(${methodName}`);
});

it('emits the event that the lock needs when the Android activity stops', () => {
  const adapter = readText('src/platform/native/appStateMonitor.ts');
  const [eventName] = adapter.match(/(?<=ACTIVITY_STOPPED_EVENT = ')\w+/)!;

  expect(readKotlin('MainActivity')).toContain(`ACTIVITY_STOPPED_EVENT = "${eventName}"`);
});
