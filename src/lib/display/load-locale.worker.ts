// The first use of Intl loads the locale's data, which takes as long as drawing Home. A page and
// its workers share that data, so it is loaded here while the page is busy starting the app.
new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' }).format();
new Intl.DateTimeFormat('en', { timeZone: 'UTC', year: 'numeric' }).format();
new Intl.NumberFormat(undefined, { style: 'currency', currency: 'USD' }).format(0);
close();
