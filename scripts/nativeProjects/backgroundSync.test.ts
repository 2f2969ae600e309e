import { readFileSync } from 'node:fs';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const readKotlin = (name: string) => readText(`android/app/src/main/java/app/fernday/${name}.kt`);
const readSwift = (name: string) => readText(`ios/Fernday/${name}.swift`);

const adapter = readText('src/platform/native/backgroundScheduler.ts');
const [moduleName] = adapter.match(/(?<=NativeModules\.)\w+/)!;
const [taskName] = adapter.match(/(?<=TASK_NAME = ')\w+/)!;
const methodNames = [...adapter.match(/(?<=nativeModule\.)\w+/g)!];

describe('on Android', () => {
  const moduleSource = readKotlin('BackgroundSyncModule');

  it('names the module as JavaScript does', () => {
    expect(moduleSource).toContain(`NAME = "${moduleName}"`);
  });

  it('exports the methods that JavaScript calls', () => {
    expect(moduleSource.match(/(?<=@ReactMethod\s+fun )\w+/g)).toEqual(methodNames);
  });

  it('registers the package of the module', () => {
    expect(readKotlin('MainApplication')).toContain('packages + FerndayPackage()');
  });

  it('starts the headless task that JavaScript registers', () => {
    expect(readKotlin('BackgroundSyncWorker')).toContain(`TASK_NAME = "${taskName}"`);
  });

  it('allows the task in the foreground, where React Native would otherwise throw', () => {
    expect(readKotlin('BackgroundSyncWorker')).toContain('isAllowedInForeground = true');
  });

  it('compiles against the WorkManager version of the widget library', () => {
    const libraryScript = readText('node_modules/react-native-android-widget/android/build.gradle');
    const [dependency] = libraryScript.match(/androidx\.work:work-runtime:[\d.]+/)!;

    expect(readText('android/app/build.gradle')).toContain(dependency);
  });

  it('keeps the activity when the user presses Back', () => {
    expect(readKotlin('MainActivity')).toMatch(
      /invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack/,
    );
  });
});

describe('on iOS', () => {
  const moduleSource = readSwift('BackgroundSyncModule');

  it('exports the methods that JavaScript calls', () => {
    const [, moduleExports] = readText('ios/Fernday/ModuleExports.m').split(`(${moduleName},`);

    expect(moduleExports?.match(/(?<=RCT_EXTERN_METHOD\()\w+/g)).toEqual(methodNames);
  });

  it('implements the exported module and methods', () => {
    expect(moduleSource.match(/(?<=@objc\()\w+/g)).toEqual([moduleName, ...methodNames]);
  });

  it('sends the event that JavaScript listens to', () => {
    expect(moduleSource).toContain(`eventName = "${taskName}"`);
  });

  it('does not force-unwrap the dev menu configuration, which is nil in a release build', () => {
    expect(readSwift('ReactRuntime')).toContain('RCTDevMenuConfiguration.default() ??');
  });
});
