import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Returns `task(load, input)` as computed by a Node process in `timeZone`, because a Jest test
 * cannot change its own zone. `load(path)` requires a module relative to the repository root.
 * `task` is sent as source, so it cannot use outer variables; `input` and the result are JSON.
 */
export function callInTimeZone(timeZone, task, input = null) {
  const script = `
    require('./scripts/support/registerBabel');
    const load = (modulePath) => require('./' + modulePath);
    Promise.resolve((${task})(load, ${JSON.stringify(input)}))
      .then((result) => console.log(JSON.stringify(result)));
  `;
  const output = execFileSync(process.execPath, ['-e', script], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
