button,
select,
summary,
.switch {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

button {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 5px;
  min-height: 32px;
  padding: 0 9px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--primaryText);
  font-size: 12px;
  font-weight: 700;

  &:hover {
    filter: brightness(0.95);
  }

  &:active {
    opacity: 0.7;
  }

  .glyph {
    font-size: 14px;
  }
}

.primary {
  padding: 0 14px;
  background: var(--primary);
  color: var(--onPrimary);
}

.tonal {
  background: var(--primaryContainer);
}

.plain {
  justify-content: start;
  min-height: 24px;
  padding: 0;
  font-weight: 600;
  text-align: left;
}

input,
select {
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--inputBorder);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font-size: inherit;
}

::placeholder {
  color: var(--textSecondary);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  > :not(.primary) {
    flex: auto;
  }

  > input {
    width: 0;
  }
}

.field {
  display: grid;
  grid-template-columns: 104px 1fr;
  align-items: center;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surfaceMuted);

  button {
    flex: auto;
    min-height: 28px;
    color: var(--neutralText);
  }

  button[aria-pressed='true'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}

.switch {
  display: flex;
  justify-content: space-between;
  align-items: center;

  input {
    width: 38px;
    height: 22px;
    border: 0;
    border-radius: 11px;
    background: radial-gradient(circle, var(--onPrimary) 8px, transparent 8.5px)
      left / 22px no-repeat var(--switchTrack);
    appearance: none;
    cursor: inherit;
  }

  input:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

output {
  padding: 8px 10px;
  border-radius: 10px;
  background: var(--successContainer);
  color: var(--successText);

  &:empty {
    display: none;
  }

  &[data-error='true'] {
    background: var(--dangerContainer);
    color: var(--dangerText);
  }
}

.order {
  display: flex;
  align-items: center;
  gap: 8px;
}

[data-status] {
  margin-left: auto;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--warningContainer);
  color: var(--warningText);
  font-size: 11px;
  font-weight: 700;
  text-transform: capitalize;
}

[data-status='delivered'] {
  background: var(--successContainer);
  color: var(--successText);
}

[data-status='cancelled'] {
  background: var(--surfaceMuted);
  color: var(--neutralText);
}

.transitions button {
  min-height: 28px;
  text-transform: capitalize;
}

.transitions:not(:empty) {
  margin-top: 6px;
}
