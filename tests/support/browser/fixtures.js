import { test as base, expect } from '@playwright/test';
import { seedSampleFirm } from '../../../dev/seed/seedSampleFirm';
import { createRecordId } from '../../../domain/records/changes';
import { createAppDriver } from './createAppDriver';
import { captureScreen } from './captureScreen';

/** `app` drives the preview, `sample` is this test's own sample firm, `capture(name)` screenshots. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(createAppDriver(page));
    expect(errors).toEqual([]);
  },
  sample: async ({ browserName }, provide) =>
    provide(await seedSampleFirm({ emailDomain: `${createRecordId().slice(0, 4)}.example.com` })),
  capture: async ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
