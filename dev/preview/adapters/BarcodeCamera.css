/* The gradient shows when there is no webcam. */
.camera {
  object-fit: cover;
  background: radial-gradient(circle at 50% 42%, #526077, #111827 70%);
}

.camera[data-torch='true'] {
  filter: brightness(1.5);
}
