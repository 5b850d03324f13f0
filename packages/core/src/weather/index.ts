export * from './day-weather';
export * from './rain';
export * from './screen-text';
export * from './weather-forecast';
