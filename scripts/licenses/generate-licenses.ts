import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../repository-root';
import { collectLicenses } from './collect-licenses';

const outputDirectory = path.join(REPOSITORY_ROOT, 'generated');
const licenses = collectLicenses([REPOSITORY_ROOT, path.join(REPOSITORY_ROOT, 'desktop')]);

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'licenses.json'), JSON.stringify(licenses));
