// A page's first date format is slow to make. This makes it while the app is still arriving.
new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
