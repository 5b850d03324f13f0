import { execa } from 'execa';
import { expect, test } from 'vitest';
import { EXPO_ENV } from '../../scripts/run';

test('the native app asks only for the permissions that it uses, each with its reason', async () => {
  const { stdout } = await execa({
    preferLocal: true,
    cwd: 'apps/phone',
    env: EXPO_ENV,
  })`expo config --type introspect --json`;
  const { ios, android } = JSON.parse(stdout)._internal.modResults;

  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/^Shootday /);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('shootday');

  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});
