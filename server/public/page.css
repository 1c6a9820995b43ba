@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/BeVietnamPro_400Regular.ttf');
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BeVietnamPro_700Bold.ttf');
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 800;
  font-display: swap;
  src: url('fonts/BeVietnamPro_800ExtraBold.ttf');
}

:root {
  --background: #ffffff;
  --card: #ffffff;
  --border: #e7e7ea;
  --foreground: #09090b;
  --muted: #f4f4f5;
  --muted-foreground: #63636c;
  --primary: #047857;
  --primary-subtle: #e3f6ee;
  --primary-foreground: #ffffff;
  --primary-gradient: linear-gradient(135deg, #05875f, #046c4e);
  --primary-shadow: #10b98159;
  --fashion: #a3431f;
  --fashion-subtle: #fbeae2;
  --interior: #33427a;
  --interior-subtle: #e8ebf8;
  --warning: #8a5200;
  --warning-subtle: #fdf1d6;
  --danger: #b91c1c;
  --danger-subtle: #fde9e9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #09090b;
    --card: #18181b;
    --border: #27272a;
    --foreground: #fafafa;
    --muted: #232327;
    --muted-foreground: #a1a1aa;
    --primary: #34d399;
    --primary-subtle: #0c2b22;
    --primary-foreground: #022c22;
    --primary-gradient: linear-gradient(135deg, #34d399, #10b981);
    --primary-shadow: #10b98133;
    --fashion: #f3b296;
    --fashion-subtle: #38201a;
    --interior: #b4c0f5;
    --interior-subtle: #1d2340;
    --warning: #f5c76a;
    --warning-subtle: #33270e;
    --danger: #fca5a5;
    --danger-subtle: #3a1616;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.47 'Be Vietnam Pro',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

main {
  max-width: 440px;
  margin: 0 auto;
  padding: 36px 20px;
}

@media (min-width: 600px) and (min-height: 700px) {
  main {
    padding-top: 16vh;
  }
}

h1 {
  font-size: min(2.25rem, 15vw);
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.14;
}

h2 {
  font-size: 1rem;
  font-weight: 700;
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 34px;
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.brand img {
  border-radius: 12px;
}

.subtitle {
  margin-top: 8px;
  color: var(--muted-foreground);
}

.status-icon {
  width: 72px;
  height: 72px;
  margin: 56px 0 20px;
  padding: 20px;
  border-radius: 24px;
  background: var(--warning-subtle);
  color: var(--warning);
}

.status-icon.success {
  background: var(--primary-subtle);
  color: var(--primary);
}

.note {
  margin-top: 24px;
  padding: 20px;
  border-radius: 28px;
  background: var(--muted);
}

.note p {
  margin-top: 4px;
  color: var(--muted-foreground);
}

.note code {
  display: block;
  color: var(--foreground);
  font: inherit;
}

.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin: 28px 0 12px;
}

.section-header h2 {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.list-group {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--card);
  list-style: none;
}

.list-group li {
  padding: 12px 20px;
}

.list-group li + li {
  border-top: 1px solid var(--border);
}

.list-group :is(h2, h3) {
  font-size: 0.9375rem;
}

.section-header p,
.list-group p {
  color: var(--muted-foreground);
  font-size: 0.8125rem;
}

.badge {
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--muted);
  color: var(--muted-foreground);
  font-size: 0.75rem;
  font-weight: 700;
}

.badge.primary {
  background: var(--primary-subtle);
  color: var(--primary);
}
