import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions } from "react-native";

// In a narrower window the panel would cover the app. The browser's own offline mode works there.
const MIN_WINDOW_WIDTH = 1100;
const PERMISSION_NAMES = ["camera", "location", "notifications"];

/** A panel beside the app that controls the fake network, permissions and barcode scanner. */
export default function DeviceControls({ services }) {
  const { appState, camera, network } = services;
  const { width } = useWindowDimensions();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.getIsOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  function handlePermissionChange({ target }) {
    services[target.name].setPermission(target.checked ? "granted" : "denied");
    appState.enterForeground();
  }

  function handleShowBarcode() {
    const text = window.prompt("Text of the barcode");
    if (text) {
      camera.showBarcode(text);
    }
  }

  return createPortal(
    <aside style={{ ...PANEL_STYLE, display: width < MIN_WINDOW_WIDTH ? "none" : "grid" }}>
      <strong>Preview device</strong>
      <label>
        <input type="checkbox" checked={isOnline} onChange={() => network.setOnline(!isOnline)} />
        Online
      </label>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          <input type="checkbox" name={name} defaultChecked onChange={handlePermissionChange} />
          Allow {name}
        </label>
      ))}
      <button onClick={handleShowBarcode}>Show a barcode</button>
    </aside>,
    document.body,
  );
}

const PANEL_STYLE = {
  position: "fixed",
  right: 12,
  bottom: 96,
  zIndex: 10000,
  gap: 8,
  padding: 12,
  borderRadius: 12,
  background: "#12233F",
  color: "white",
  font: "13px system-ui, sans-serif",
};
