.wirehand-map.leaflet-container {
  background: none;
  font:
    12px Inter_400Regular,
    sans-serif;
}
.wirehand-map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
.wirehand-pin > div {
  box-sizing: border-box;
  height: 100%;
  border: 2px solid white;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
}
.wirehand-pin-site > div {
  border-radius: 5px;
}
.wirehand-map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 12px;
}
.wirehand-map.leaflet-container :is(.leaflet-bar a, .leaflet-control-scale-line) {
  border-color: GrayText;
  background: Canvas;
  color: CanvasText;
  text-shadow: none;
}
