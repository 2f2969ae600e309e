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

  it('returns an empty result for an undecodable image instead of raising an exception', () => {
    const imageSource = readInstalledFile(
      'react-native-compressor/ios/Image/ImageCompressor.swift',
    );

    const [handler] = /func autoCompressHandler.+?return ""/s.exec(imageSource) ?? [];

    expect(handler).not.toContain('raise()');
  });
});

describe('react-native-image-picker', () => {
  it('makes no unreported copy of a picked photo on Android', () => {
    const source = readInstalledFile(
      'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    );

    expect(source).not.toContain('uri = getAppSpecificStorageUri');
  });

  it('names its iOS copies with the prefix by which they are removed', () => {
    const source = readInstalledFile('react-native-image-picker/ios/ImagePickerManager.mm');

    expect(source).toContain('fileName = [@"rn_image_picker_lib_temp_" stringByAppendingString:');
  });

  it('returns the name that a photo has in the iOS library', () => {
    const source = readInstalledFile('react-native-image-picker/ios/ImagePickerManager.mm');

    expect(source).toContain('mappedAsset[@"fileName"] = url.lastPathComponent');
  });
});

describe('react-native-video', () => {
  it('never manages the iOS audio session', () => {
    const source = readInstalledFile('react-native-video/ios/Video/AudioSessionManager.swift');

    expect(source).toContain('var isAudioSessionManagementForcedDisabled = true');
  });
});
