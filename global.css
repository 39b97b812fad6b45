@tailwind base;
@tailwind components;
@tailwind utilities;

/* view-shot measures text baselines with an inline image, which Tailwind's reset makes a block. */
body > div > img {
  display: inline;
}

html {
  color-scheme: light dark;
}

body {
  background-color: var(--page);
}

/* Tailwind's reset gives placeholders a grey with too little contrast. */
input::placeholder,
textarea::placeholder {
  color: var(--quiet);
}
