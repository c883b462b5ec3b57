// Writes the data of the Licences screen: direct production dependencies, and the native code and fonts in the app.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

interface LicenseEntry {
  name: string;
  version: string;
  license: string;
  text?: string;
}

function readText(path: string): string {
  return readFileSync(path, 'utf8').replaceAll('\r', '').trim();
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to the screen. */
function readLicenseText(path: string): string {
  return readText(path)
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageEntry(name: string): LicenseEntry {
  const directory = `node_modules/${name}`;
  const { version, license } = JSON.parse(
    readText(`${directory}/package.json`),
  );
  const fileName = readdirSync(directory)
    .sort()
    .find(file => /^licen[cs]e/i.test(file));
  return {
    name,
    version,
    license,
    text: fileName && readLicenseText(`${directory}/${fileName}`),
  };
}

function readFontEntry(
  name: string,
  packageName: string,
  filePrefix: string,
): LicenseEntry {
  return {
    name,
    version: readPackageEntry(packageName).version,
    license: 'OFL-1.1',
    text: readLicenseText(`assets/fonts/${filePrefix}-LICENSE.txt`),
  };
}

const engine = readPackageEntry('llama.rn');
const audio = readPackageEntry('react-native-audio-api');
const entries: LicenseEntry[] = [
  ...Object.keys(JSON.parse(readText('package.json')).dependencies).map(
    readPackageEntry,
  ),
  {
    name: 'llama.cpp',
    version: `in llama.rn ${engine.version}`,
    license: 'MIT',
    // llama.rn bundles llama.cpp without its licence file; both use the MIT text.
    text: engine.text?.replace(
      /Copyright \(c\).*/,
      'Copyright (c) The ggml authors',
    ),
  },
  {
    name: 'FFmpeg',
    version: `in react-native-audio-api ${audio.version}`,
    license: 'LGPL-2.1-or-later',
    text: readLicenseText('scripts/licenses/ffmpeg-notice.txt'),
  },
  readFontEntry('Inter', '@expo-google-fonts/inter', 'Inter'),
  readFontEntry(
    'JetBrains Mono',
    '@expo-google-fonts/jetbrains-mono',
    'JetBrainsMono',
  ),
];

entries.sort((left, right) => left.name.localeCompare(right.name, 'en'));
writeFileSync(
  'src/data/licenses.json',
  `${JSON.stringify(entries, null, 2)}\n`,
);
