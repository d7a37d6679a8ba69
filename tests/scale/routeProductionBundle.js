import { EMULATOR_PORTS } from '../../dev/emulators';

const BUILD_TIMEOUT_MS = 300000;
const PORTS_DECLARATION = /EMULATOR_PORTS = \{[^}]+\}/;

/** Serves `page` a production-mode bundle, since React's development checks would dominate. */
export function routeProductionBundle(page) {
  let body;
  return page.route(/index\.bundle/, async (route) => {
    if (!body) {
      const url = route.request().url().replace('dev=true', 'dev=false');
      const code = await (await route.fetch({ url, timeout: BUILD_TIMEOUT_MS })).text();
      // Production mode inlines the ports, and Metro's cache keeps those of an earlier run.
      if (!PORTS_DECLARATION.test(code)) throw new Error(`No EMULATOR_PORTS in the bundle ${url}`);
      body = code.replace(PORTS_DECLARATION, `EMULATOR_PORTS = ${JSON.stringify(EMULATOR_PORTS)}`);
    }
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
