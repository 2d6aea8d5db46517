@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url(fonts/IBMPlexSans-Regular-Latin1.woff2);
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url(fonts/IBMPlexSans-SemiBold-Latin1.woff2);
}

:root {
  color-scheme: light dark;
  --background: #f2f5f8;
  --surface: #ffffff;
  --border: #dce3ea;
  --text: #0e2235;
  --secondary-text: #54677a;
  --header: #0b2540;
  --primary: #0a6b8a;
  --on-primary: #ffffff;
  --danger: #b3261e;
  --danger-tint: #fde8e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #07131f;
    --surface: #102233;
    --border: #223a50;
    --text: #e8eff5;
    --secondary-text: #9aaec0;
    --header: #0b1b2b;
    --primary: #5cc2e0;
    --on-primary: #06202b;
    --danger: #ff9c94;
    --danger-tint: #421c1a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.25rem 'IBM Plex Sans',
    system-ui,
    sans-serif;
}

header {
  background: var(--header);
  color: #ffffff;
}

header div,
main {
  max-width: 27rem;
  margin: 0 auto;
  padding: 24px 16px;
}

header div {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 600;
}

h1 {
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 2rem;
}

.introduction {
  margin: 4px 0 16px;
  color: var(--secondary-text);
}

form {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.field {
  display: grid;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  line-height: 1.125rem;
}

.field p:empty {
  display: none;
}

/* iOS zooms the page when a field's text is smaller than 16 px. */
input,
button {
  width: 100%;
  min-height: 48px;
  font: inherit;
  font-size: 1.0625rem;
}

input {
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
  color: var(--text);
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
  background: var(--surface);
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input[aria-invalid] + p {
  color: var(--danger);
}

.form-error {
  padding: 12px;
  border-radius: 10px;
  background: var(--danger-tint);
  color: var(--danger);
}

button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

nav {
  display: grid;
  justify-items: center;
  margin-top: 8px;
}

a {
  padding: 12px 16px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:active,
button:active {
  opacity: 0.7;
}
