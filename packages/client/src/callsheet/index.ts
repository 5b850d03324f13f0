export * from './call-link';
export * from './callsheet-pdf';
