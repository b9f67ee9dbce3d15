// Runs the named npm scripts side by side, prints what each said when it ends, and fails if any did.
import { exec } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { ROOT, TOOL_ENV } from './run.js';

for (const [place, script] of process.argv.slice(2).entries()) {
  // The first is the one that cannot use a second core, so the others make way for it. They inherit this.
  if (place === 1) setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  exec(`npm run -s ${script} 2>&1`, { cwd: ROOT, env: TOOL_ENV, maxBuffer: Infinity }, (error, output) => {
    console.log(`${output}${error ? 'FAILED' : 'Passed'}: ${script}, after ${Math.round(process.uptime())} s\n`);
    if (error) process.exitCode = 1;
  });
}
