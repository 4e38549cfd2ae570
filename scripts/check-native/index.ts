import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundles } from "./check-bundles";
import { checkPrebuild } from "./check-prebuild";

const projectDirectory = process.cwd();
const outputDirectory = mkdtempSync(path.join(tmpdir(), "bluetick-native-"));
console.log(`Writing to ${outputDirectory}, which is kept if a check fails`);

checkPrebuild(projectDirectory, path.join(outputDirectory, "without-credentials"), {
  hasCredentials: false,
});
checkPrebuild(projectDirectory, path.join(outputDirectory, "with-credentials"), {
  hasCredentials: true,
});
checkBundles(projectDirectory, path.join(outputDirectory, "bundles"));

rmSync(outputDirectory, { recursive: true });
