import { readFileSync } from 'node:fs';

function readInstalledFile(relativePath: string): string {
  return readFileSync(`node_modules/${relativePath}`, 'utf8');
}

describe('react-native-android-widget', () => {
  const sourceDirectory = 'react-native-android-widget/android/src/main';
  const javaDirectory = `${sourceDirectory}/java/com/reactnativeandroidwidget`;

  it('does not let other apps read the rendered widget', () => {
    const manifest = readInstalledFile(`${sourceDirectory}/AndroidManifestNew.xml`);

    expect(manifest.match(/exported="\w+"/g)).toEqual(['exported="false"']);
  });

  it('opens a link with an activity intent instead of a shared broadcast', () => {
    const source = readInstalledFile(`${javaDirectory}/RNWidget.java`);

    expect(source).toContain('PendingIntent.getActivity(');
  });

  it('crops an image instead of stretching it', () => {
    const source = readInstalledFile(`${javaDirectory}/builder/widget/ImageWidget.java`);

    expect(source).toContain('ThumbnailUtils.extractThumbnail(');
  });
});

describe('react-native-compressor on iOS', () => {
  const source = readInstalledFile(
    'react-native-compressor/ios/Video/NextLevelSessionExporter.swift',
  );

  it('encodes the decoded frame instead of an unfilled buffer', () => {
    expect(source).toMatch(/if self\._renderHandler != nil,\s+let pixelBufferAdaptor/);
  });

  it('finishes an input after a failed write', () => {
    expect(source).toMatch(/if error \{[^}]+input\.markAsFinished\(\)/);
  });
});

describe('react-native-video', () => {
  it('never manages the iOS audio session', () => {
    const source = readInstalledFile('react-native-video/ios/Video/AudioSessionManager.swift');

    expect(source).toContain('var isAudioSessionManagementForcedDisabled = true');
  });
});
