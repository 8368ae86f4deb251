import { REPOSITORY_ROOT } from '../repository-root';
import { runCommand } from '../run-command';
import { exitWithChild, spawnExpo } from './expo-process';

runCommand(() => exitWithChild(spawnExpo(REPOSITORY_ROOT, process.argv.slice(2))));
