export * from './call-link';
export * from './callsheet-pdf';
export * from './print-sides';
