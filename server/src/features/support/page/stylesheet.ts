export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #F4F7FB; --surface: #FFFFFF; --border: #E2E8F0; --brand: #1E3A8A;
  --foreground: #0F172A; --muted: #55657C; --primary: #1D4ED8; --primary-subtle: #DBEAFE;
  --danger: #B91C1C; --success: #047857; --success-subtle: #D1FAE5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0F172A; --surface: #1E293B; --border: #334155; --brand: #172554;
    --foreground: #F8FAFC; --muted: #A8B5C8; --primary: #93C5FD; --primary-subtle: #1E3A6E;
    --danger: #FCA5A5; --success: #6EE7B7; --success-subtle: #0B3F35;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--foreground); overflow-wrap: anywhere;
  font: 16px/1.45 Figtree, system-ui, sans-serif;
}
header { background: var(--brand); color: #C7D7FE; }
header div, main { max-width: 680px; margin: auto; padding: 16px; }
header div { display: flex; align-items: center; gap: 10px; }
header strong { flex: none; color: #FFFFFF; font-size: 20px; }
main { display: grid; gap: 20px; padding-block: 24px 48px; }
h1 { font-size: 24px; line-height: 1.25; }
small, dt, .muted { color: var(--muted); }
.title { display: flex; align-items: start; justify-content: space-between; gap: 12px; }
.badge { flex: none; padding: 4px 12px; border-radius: 99px; font-size: 14px; font-weight: 600; }
.open { background: var(--primary-subtle); color: var(--primary); }
.closed { background: var(--border); }
.card, .user p { border: 1px solid var(--border); background: var(--surface); }
.card { display: grid; gap: 12px; padding: 16px; border-radius: 16px; }
dl.card { grid-template-columns: max-content 1fr; gap: 4px 16px; font-size: 14px; }
ol { display: grid; gap: 12px; padding: 0; list-style: none; }
li { display: grid; gap: 4px; justify-items: start; }
li p { max-width: 85%; padding: 12px 14px; border-radius: 16px 16px 16px 4px; white-space: pre-wrap; }
.support { justify-items: end; }
.support p { border-radius: 16px 16px 4px; background: #2563EB; color: #FFFFFF; }
label { font-weight: 600; }
textarea {
  width: 100%; padding: 12px 14px; border: 1px solid #8391A7; border-radius: 12px;
  background: none; color: inherit; font: inherit; resize: vertical;
}
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
button {
  flex: 1 0 auto; min-height: 52px; padding: 0 20px; border: 0; border-radius: 12px;
  background: #2563EB; color: #FFFFFF; font: inherit; font-weight: 600; cursor: pointer;
}
button.secondary { background: var(--primary-subtle); color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.error { color: var(--danger); font-weight: 600; }
#saved {
  padding: 12px 16px; border-radius: 12px; background: var(--success-subtle); color: var(--success);
  scroll-margin-top: 40vh;
}
#saved:not(:target) { display: none; }
`;
