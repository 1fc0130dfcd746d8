// The pages work with no script. This one only handles two things that HTML cannot.

// A second submission of a single-use code would replace the first one's redirect with an error.
const RESUBMIT_DELAY_MS = 3000;

addEventListener('submit', (event) => {
  const form = event.target;
  if (form.method !== 'post') return;
  if (form.ariaBusy === 'true') event.preventDefault();
  form.ariaBusy = 'true';
  setTimeout(() => (form.ariaBusy = 'false'), RESUBMIT_DELAY_MS);
});

// An image that fails would draw the browser's broken-image icon over the cover's fallback.
addEventListener(
  'error',
  (event) => {
    if (event.target instanceof HTMLImageElement) event.target.remove();
  },
  { capture: true },
);
