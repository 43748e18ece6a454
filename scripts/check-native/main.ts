/** Checks what can be verified in android/ and ios/ without the platform SDKs. Compiles nothing. */
import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';
import { checkModuleSignatures } from './check-module-signatures';
import { checkSyntax } from './check-syntax';

checkSyntax();
checkAndroidProject();
checkIosProject();
checkModuleSignatures();
console.log('Native syntax, registrations and module signatures are consistent.');
