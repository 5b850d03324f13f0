export * from './checklist';
export * from './waiting-for';
