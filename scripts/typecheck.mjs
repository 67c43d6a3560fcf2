import { mobile, run } from './tools.mjs';

run('npx', ['tsc']);
// Writes the types of the app's routes.
run('npx', ['expo', 'customize', 'tsconfig.json'], mobile);
run('npx', ['tsc', '--noEmit', '--incremental', '--tsBuildInfoFile', '.expo/tsconfig.tsbuildinfo'], mobile);
