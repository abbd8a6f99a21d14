.map {
  --sea: #cfe3f7;
  --land: #f4f6f0;
  --coast: #b4c4d6;
  isolation: isolate;
}

.map[data-dark='true'] {
  --sea: #0b1426;
  --land: #243146;
  --coast: #41526b;
}

.map .leaflet-container {
  height: 100%;
  background: var(--sea);
}

.map-land {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--coast);
  stroke-width: 1;
}

.map-pin,
.map-user {
  position: absolute;
  border: 2.5px solid #fff;
  border-radius: 50%;
  translate: -50% -50%;
}

.map-pin {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  padding: 0;
  color: #fff;
  font-size: 18px;
  box-shadow: 0 2px 6px #0f172a59;
  cursor: pointer;
}

/* Extends the touch target to 44px. */
.map-pin::after {
  content: '';
  position: absolute;
  inset: -7px;
}

.map-pin[data-type='pickup_point'] {
  border-radius: 11px;
}

.map-pin[data-type='cluster'] {
  font-size: 13px;
  font-weight: 800;
  outline: 5px solid #4f46e540;
}

.map-pin[aria-pressed='true'] {
  scale: 1.35;
  outline: 4px solid #4f46e566;
}

.map-user {
  width: 13px;
  height: 13px;
  background: #2563eb;
  outline: 9px solid #2563eb33;
}
