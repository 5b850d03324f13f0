export * from './notice-marks';
