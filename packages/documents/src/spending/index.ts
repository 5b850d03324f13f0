export * from './cost-report';
export * from './receipts-page';
