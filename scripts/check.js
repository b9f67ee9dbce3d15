// Runs the named npm scripts side by side, prints what each said when it ends, and fails if any did.
import { exec } from 'node:child_process';
import { ROOT, TOOL_ENV } from './run.js';

for (const script of process.argv.slice(2)) {
  exec(`npm run -s ${script} 2>&1`, { cwd: ROOT, env: TOOL_ENV, maxBuffer: Infinity }, (error, output) => {
    console.log(`${output}${error ? 'FAILED' : 'Passed'}: ${script}, after ${Math.round(process.uptime())} s\n`);
    if (error) process.exitCode = 1;
  });
}
