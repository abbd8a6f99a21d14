#system-ui {
  --system-surface: light-dark(#fff, #334155);
  --system-text: light-dark(#0f172a, #f1f5f9);
  color-scheme: light dark;
}

/* react-native-web's Modal has z-index 9999. */
#system-ui > * {
  position: fixed;
  z-index: 10000;
}

#system-ui button {
  border: 0;
  cursor: pointer;
}

#system-ui [data-text]::after {
  content: attr(data-text);
}

/* Blending keeps both bars readable on any screen. */
.status-bar,
.home-bar {
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 28px 0 36px;
  font-size: 17px;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
  font-size: 15px;
  font-weight: 650;
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.launcher {
  inset: 0;
  padding: 88px 28px;
  background: linear-gradient(160deg, #0f172a, #312e81 60%, #9d174d);
}

.launcher button {
  display: grid;
  gap: 6px;
  padding: 0;
  background: none;
  color: #fff;
  font-size: 12px;
}

.launcher img {
  width: 64px;
}

.notification-banner {
  top: var(--inset-top);
  left: 8px;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 2px 12px;
  width: calc(100% - 16px);
  padding: 14px;
  border-radius: 22px;
  background: var(--system-surface);
  color: var(--system-text);
  font-size: 14px;
  text-align: left;
  box-shadow: 0 10px 36px #0f172a59;
}

.notification-banner img {
  grid-row: span 2;
  align-self: center;
}

.link-notice {
  inset: auto 24px 104px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--system-text);
  color: var(--system-surface);
  font-size: 13px;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.permission-backdrop {
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}

.permission-backdrop > div {
  width: 272px;
  border-radius: 20px;
  background: var(--system-surface);
  color: var(--system-text);
}

.permission-backdrop p {
  margin: 24px 24px 12px;
  font-weight: 650;
  text-align: center;
}

.permission-backdrop button {
  width: 50%;
  height: 52px;
  background: none;
  color: light-dark(#1d4ed8, #bfdbfe);
  font-size: 15px;
  font-weight: 600;
}
