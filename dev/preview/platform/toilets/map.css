.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  cursor: grab;
  touch-action: none;
  user-select: none;
  background-color: #222826;
  background-image: linear-gradient(#39423e 4px, transparent 0),
    linear-gradient(90deg, #39423e 4px, transparent 0),
    linear-gradient(#2d3532 2px, transparent 0),
    linear-gradient(90deg, #2d3532 2px, transparent 0);
  background-size: var(--size) var(--size), var(--size) var(--size),
    calc(var(--size) / 4) calc(var(--size) / 4),
    calc(var(--size) / 4) calc(var(--size) / 4);
  background-position: left calc(50vw + var(--x)) top calc(18vh + var(--y));
}

.map button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-marker {
  position: absolute;
  top: 50%;
  left: 50%;
}

div.map-marker {
  pointer-events: none;
}

.map-zoom {
  position: absolute;
  right: 10px;
  bottom: 10px;
  z-index: 10;
  display: grid;
  border-radius: 22px;
  background: #131313e6;
}

.map-zoom button {
  width: 44px;
  height: 44px;
  color: #fff;
  font-size: 22px;
}
