.pdf {
  overflow-y: auto;
  padding: 12px;
}

.pdf canvas {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 6px #0f172a33;
}
