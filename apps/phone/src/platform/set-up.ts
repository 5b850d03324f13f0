// Only the browser build has anything to set up.
export {};
