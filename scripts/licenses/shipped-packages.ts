import { existsSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

export interface InstalledPackage {
  directory: string;
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  private?: boolean;
  dependencies?: Record<string, string>;
}

/** Production dependencies of Expo and React Native that only a build or a debug session runs. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|devtools|env|fingerprint|image-utils|plist|schema-utils)$/,
  /^@expo\/(expo-modules-macros-plugin|local-build-cache-provider|log-box|metro|metro-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^expo-(dev-client|modules-autolinking)$/,
  /^(commander|convert-source-map|hermes-compiler|metro-source-map|semver|tinyglobby)$/,
  /^(react-devtools-core|react-refresh|xml2js|yargs)$/,
];

function readPackage(directory: string): InstalledPackage {
  return { ...JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')), directory };
}

/** Searches node_modules as Node does; `require.resolve` fails when `exports` hides package.json. */
function findPackageDirectory(name: string, searchDirectory: string): string {
  const candidate = path.join(searchDirectory, 'node_modules', name);
  if (existsSync(candidate)) return realpathSync(candidate);
  const parentDirectory = path.dirname(searchDirectory);
  if (parentDirectory === searchDirectory) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, parentDirectory);
}

/** Returns the transitive production dependencies of the projects, without their build tools. */
export function listShippedPackages(projectDirectories: string[]): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  const queue = projectDirectories.map(readPackage);
  for (const dependent of queue) {
    for (const name of Object.keys(dependent.dependencies ?? {})) {
      const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (isBuildTool || packagesByName.has(name)) continue;
      const dependency = readPackage(findPackageDirectory(name, dependent.directory));
      packagesByName.set(name, dependency);
      queue.push(dependency);
    }
  }
  return [...packagesByName.values()].filter((installedPackage) => !installedPackage.private);
}
