import { readdirSync, rmSync } from 'node:fs';
import { getLinkedPackages } from './autolinking.mts';
import {
  assertEmpty,
  OUTPUT_DIRECTORY,
  readText,
  runReactNativeCommand,
} from './project.mts';

/** The name of the specification that the app's build generates for a package, if any. */
function getSpecificationNames(packageName: string): string[] {
  const { codegenConfig } = JSON.parse(
    readText(`node_modules/${packageName}/package.json`),
  );
  return codegenConfig?.name && !codegenConfig.includesGeneratedCode
    ? [codegenConfig.name]
    : [];
}

export function checkCodegen(): void {
  for (const platform of ['android', 'ios'] as const) {
    const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
    rmSync(outputPath, { recursive: true, force: true });
    runReactNativeCommand('codegen', { platform, outputPath });
    const generatedPaths = readdirSync(outputPath, {
      recursive: true,
      encoding: 'utf8',
    });
    assertEmpty(
      getLinkedPackages(platform)
        .flatMap(getSpecificationNames)
        .filter(name => !generatedPaths.some(path => path.includes(name))),
      `No code generated on ${platform} for`,
    );
  }
}
