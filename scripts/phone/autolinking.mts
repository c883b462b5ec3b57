import { readdirSync } from 'node:fs';
import {
  assertEmpty,
  packageManifest,
  runReactNativeCommand,
  type PhonePlatform,
} from './project.mts';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<PhonePlatform, object | null> }
  >;
}

const ANDROID_ONLY_PACKAGES = ['react-native-notify-kit'];

let config: AutolinkingConfig | undefined;

export function getLinkedPackages(platform: PhonePlatform): string[] {
  config ??= JSON.parse(runReactNativeCommand('config')) as AutolinkingConfig;
  return Object.entries(config.dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([name]) => name);
}

function hasNativeCode(name: string): boolean {
  return readdirSync(`node_modules/${name}`).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );
}

export function checkAutolinking(): void {
  const nativePackages = Object.keys(packageManifest.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of ['android', 'ios'] as const) {
    const linked = getLinkedPackages(platform);
    const expected = nativePackages.filter(
      name => platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name),
    );
    assertEmpty(
      expected.filter(name => !linked.includes(name)),
      `Not linked on ${platform}`,
    );
    assertEmpty(
      linked.filter(name => !expected.includes(name)),
      `Unexpectedly linked on ${platform}`,
    );
  }
}
