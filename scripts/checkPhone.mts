// Checks what can be known about both phone builds without a phone toolchain.
// Usage: npm run check:phone [-- <check name>...]
import { checkAndroidProject } from './phone/androidProject.mts';
import { checkAutolinking } from './phone/autolinking.mts';
import { checkBundle } from './phone/bundle.mts';
import { checkCodegen } from './phone/codegen.mts';
import { checkDeferredImports } from './phone/deferredImports.mts';
import { checkIosProject } from './phone/iosProject.mts';

/** Each check throws on its first violation. */
const CHECKS: Record<string, () => void> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  'deferred-imports': checkDeferredImports,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': () => checkBundle('android'),
  'ios-bundle': () => checkBundle('ios'),
};

const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0
  ? requestedNames
  : Object.keys(CHECKS)) {
  try {
    const runCheck = CHECKS[name];
    if (runCheck === undefined) {
      throw new Error(
        `Unknown check; expected one of: ${Object.keys(CHECKS).join(', ')}`,
      );
    }
    runCheck();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(
      `FAIL ${name}\n${error instanceof Error ? error.message : error}`,
    );
    process.exitCode = 1;
  }
}
