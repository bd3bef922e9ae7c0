/* The colors and measurements of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f2f2fa; --surface: #fff; --divider: #e4e4f0; --outline: #8a8a94;
  --text: #16161d; --text-muted: #565664; --primary: #5566dd; --primary-text: #4a5ad0;
  --on-primary: #fff; --primary-container: #e7eaff; --error: #b91c1c;
  --shadow: 0 4px 14px #3c3c7812;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0f16; --surface: #1a1a24; --divider: #2a2a38; --outline: #7a7a85;
    --text: #f2f2f6; --text-muted: #b8b8c6; --primary: #9aa6ff; --primary-text: #9aa6ff;
    --on-primary: #101018; --primary-container: #23274a; --error: #f87171;
    --shadow: none;
  }
}

* { box-sizing: border-box; margin: 0; }

body { max-width: 44rem; margin: 0 auto; padding: 24px 16px; background: var(--background); color: var(--text-muted); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }

header, h1, h2, label, strong { color: var(--text); font-weight: 700; }

header { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; }

main, .card { display: grid; gap: 12px; }

h1 { margin: 32px 0 4px; font-size: clamp(1.75rem, 7vw, 2.6rem); line-height: 1.2; letter-spacing: -0.02em; }

h2 { display: flex; align-items: center; gap: 10px; font-size: 1.15rem; line-height: 1.35; }

ul { display: grid; gap: 8px; padding-left: 20px; }

a, li::marker { color: var(--primary-text); }

footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 20px; margin-top: 20px; font-size: 0.9rem; }

footer a { padding: 11px 0; }

.pill, .numbered h2::before { border-radius: 999px; background: var(--primary-container); color: var(--primary-text); font-size: 0.875rem; font-weight: 700; }

.pill { justify-self: start; margin-bottom: 12px; padding: 4px 14px; }

.card { padding: clamp(16px, 4vw, 28px); border: 1px solid var(--divider); border-radius: 22px; background: var(--surface); box-shadow: var(--shadow); }

.tonal { border: 0; background: var(--primary-container); box-shadow: none; }

.numbered { counter-increment: section; }

.numbered h2::before { content: counter(section); flex: 0 0 32px; line-height: 32px; text-align: center; }

label { margin-bottom: -6px; font-size: 0.9rem; }

input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }

input { border: 1px solid var(--outline); border-radius: 16px; background: none; color: var(--text); }

button { margin-top: 4px; border: 0; border-radius: 999px; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer; }

button:active { transform: scale(0.97); }

:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }

.destructive { background: var(--error); }

.error { color: var(--error); font-size: 0.9rem; }
