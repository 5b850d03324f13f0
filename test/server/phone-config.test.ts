import { cp, readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { EXPO_ENV, run } from '../../scripts/run';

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

test('the iOS app keeps its stores out of iCloud from the moment that it launches', async ({ onTestFinished }) => {
  const project = 'apps/phone/.cache/prebuilt';
  onTestFinished(() => rm(project, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    await cp(`apps/phone/${name}`, `${project}/${name}`, { recursive: true });
  const template = resolve('node_modules/expo/template.tgz');
  await run('expo', ['prebuild', '--platform', 'ios', '--no-install', '--template', template], { cwd: project });
  expect(await readFile(`${project}/ios/Shootday/AppDelegate.swift`, 'utf8')).toMatch(
    /-> Bool \{\s+var stores.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
  );
});
