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
