export * from './upgrade';
export * from './upgrades';
