import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type InstalledPackage, listShippedPackages } from './shipped-packages';
import { readVendoredNotice, VENDORED_CODE } from './vendored-code';

interface LicenseEntry {
  name: string;
  version: string;
  license: string;
  text: string;
}

interface Licenses {
  fonts: LicenseEntry[];
  libraries: LicenseEntry[];
}

const FONT_SCOPE_PATTERN = /^@[\w-]+-fonts\//;
/** The 30-odd parts of tonal repeat the notice of the `tonal` package. */
const TONAL_SCOPE = '@tonaljs/';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-].*)?$/i;

function readText(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, fileName), 'utf8').replaceAll('\r\n', '\n').trim();
}

function createFontEntry({
  name,
  version,
  license = '',
  directory,
}: InstalledPackage): LicenseEntry {
  const familyName = name
    .replace(FONT_SCOPE_PATTERN, '')
    .replaceAll('-', ' ')
    .replace(/\b\w/g, (letter) => letter.toUpperCase());
  const hasSeparateFontLicense = existsSync(path.join(directory, 'LICENSE_FONT'));
  const text = readText(directory, hasSeparateFontLicense ? 'LICENSE_FONT' : 'LICENSE.txt');
  // The MIT part of the package's licence expression covers its JavaScript, not the font.
  return { name: familyName, version, license: license.replace('MIT AND ', ''), text };
}

/** Returns the package's notice files, or its package.json credit when it publishes none. */
function readLibraryNotice({ name, directory, license, author }: InstalledPackage): string {
  const fileNames = readdirSync(directory).filter((fileName) => NOTICE_FILE_PATTERN.test(fileName));
  if (fileNames.length > 0) {
    return fileNames.map((fileName) => readText(directory, fileName)).join('\n\n');
  }
  const authorName = typeof author === 'object' ? author.name : author;
  return `${name} is distributed by ${authorName ?? 'its authors'} under the ${license} licence.`;
}

function createLibraryEntries(library: InstalledPackage): LicenseEntry[] {
  const { name, version, license = 'See text', directory } = library;
  const vendoredEntries = VENDORED_CODE.filter((code) => code.packageName === name).map((code) => ({
    name: code.name,
    version: `in ${name} ${version}`,
    license: code.license,
    text: readVendoredNotice(code, directory),
  }));
  return [{ name, version, license, text: readLibraryNotice(library) }, ...vendoredEntries];
}

export function collectLicenses(projectDirectories: string[]): Licenses {
  const packages = listShippedPackages(projectDirectories);
  return {
    fonts: packages.filter(({ name }) => FONT_SCOPE_PATTERN.test(name)).map(createFontEntry),
    libraries: packages
      .filter(({ name }) => !FONT_SCOPE_PATTERN.test(name) && !name.startsWith(TONAL_SCOPE))
      .flatMap(createLibraryEntries)
      .sort((first, second) => first.name.localeCompare(second.name, 'en')),
  };
}
