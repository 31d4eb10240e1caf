:root {
  color-scheme: light dark;
  --page: light-dark(#f3f4f6, #111827);
  --card: light-dark(#ffffff, #1f2937);
  --hairline: light-dark(#d1d5db, #374151);
  --muted: light-dark(#4b5563, #aeb4bf);
  --primary: light-dark(#2563eb, #60a5fa);
  font: 14px/1.4 system-ui, sans-serif;
}
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; height: 100dvh; margin: 0; background: var(--page); }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding: 10px 16px; border-bottom: 1px solid var(--hairline); background: var(--card); }
h1, h2 { margin: 0; font-size: 16px; }
a { color: var(--primary); }
button, select { min-height: 32px; max-width: 320px; padding: 4px 10px; border: 1px solid var(--hairline); border-radius: 8px; background: var(--card); font: inherit; }
button:enabled { cursor: pointer; }
button:enabled:hover, button[aria-current='true'] { border-color: var(--primary); }
output { font-weight: 600; font-variant-numeric: tabular-nums; }
main { display: flex; flex: 1; gap: 12px; min-height: 0; padding: 12px 16px; overflow-x: auto; }
iframe { flex: 1; width: 100%; min-width: 0; border: 1px solid var(--hairline); border-radius: 12px; background: var(--card); }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
.row h2 { flex: 1; font-size: 14px; }
.muted { color: var(--muted); }
.device { display: flex; flex: 0 0 376px; flex-direction: column; gap: 6px; }
.device:first-child { flex: 1 0 376px; }
#error { color: light-dark(#b91c1c, #fca5a5); }
#messages { display: flex; flex: 0 0 340px; flex-direction: column; gap: 6px; overflow-y: auto; }
#messages button { display: grid; flex: none; max-width: none; padding: 10px 12px; text-align: left; }
