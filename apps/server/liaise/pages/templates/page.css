:root {
  color-scheme: light dark;
  --background: #f5f8fa;
  --card: #ffffff;
  --field: #edf2f6;
  --border: #d8e2ea;
  --text: #0f172a;
  --muted: #55657b;
  --primary: #00727e;
  --on-primary: #ffffff;
  --danger: #c4203b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #050508;
    --card: #12121a;
    --field: #1b1e28;
    --border: #2a2e39;
    --text: #f8fafc;
    --muted: #94a3b8;
    --primary: #22e4f2;
    --on-primary: #050508;
    --danger: #ff5c7c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main,
form,
.card {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 420px;
}

h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
}

label {
  display: grid;
  gap: 6px;
  font-weight: 700;
}

.brand {
  color: var(--primary);
  font-size: 1.75rem;
  font-weight: 800;
  text-align: center;
}

.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.error {
  color: var(--danger);
}

.field,
.button {
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 0;
  font: inherit;
}

.field {
  border-radius: 20px;
  background: var(--field);
  color: var(--text);
  font-weight: 400;
}

.link {
  font-size: 0.8125rem;
  word-break: break-all;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}
