import { useEffect, useRef, useState } from 'react';
import {
  fitCamera,
  getCameraRegion,
  getGrid,
  panCamera,
  projectPosition,
  zoomCamera,
} from './camera';
import './map.css';

const DRAG_THRESHOLD = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

const MapMarker = ({
  camera,
  marker: { position, label, zIndex, view, onPress },
  size,
}) => {
  const { x, y } = projectPosition(camera, position);
  if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) {
    return null;
  }
  const props = {
    'aria-label': label,
    className: 'map-marker',
    style: { zIndex, translate: `calc(${x}px - 50%) calc(${y}px - 50%)` },
  };
  return onPress ? (
    <button {...props} onClick={onPress}>
      {view}
    </button>
  ) : (
    <div {...props} role="img">
      {view}
    </div>
  );
};

/** Stands in for the phone's map: a grid that pans and zooms, with no tiles. */
export const PreviewMapView = ({ targetRegion, markers, onRegionChange }) => {
  const elementRef = useRef(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const dragStartRef = useRef(null);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width > 0) {
        setSize(contentRect);
      }
    });
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (size) {
      setCamera(fitCamera(targetRegion, size));
    }
  }, [size, targetRegion]);

  useEffect(() => {
    if (camera && !isDragging) {
      onRegionChange(getCameraRegion(camera, size));
    }
  }, [camera, isDragging, onRegionChange, size]);

  const handlePointerMove = ({ buttons, clientX, clientY, pointerId }) => {
    const start = dragStartRef.current;
    if (!buttons || !start) {
      return;
    }
    const [dx, dy] = [clientX - start.clientX, clientY - start.clientY];
    if (isDragging || Math.hypot(dx, dy) > DRAG_THRESHOLD) {
      // Capturing the pointer also keeps the drag from clicking a marker.
      elementRef.current.setPointerCapture(pointerId);
      setIsDragging(true);
      setCamera(panCamera(start.camera, dx, dy));
    }
  };
  const endDrag = () => {
    dragStartRef.current = null;
    setIsDragging(false);
  };
  const zoomBy = factor => setCamera(current => zoomCamera(current, factor));
  const grid = camera && getGrid(camera);

  return (
    <div
      ref={elementRef}
      className="map"
      role="group"
      aria-label="Map"
      style={
        grid && {
          '--size': `${grid.size}px`,
          '--x': `${grid.x}px`,
          '--y': `${grid.y}px`,
        }
      }
      onPointerDown={({ clientX, clientY }) => {
        dragStartRef.current = { camera, clientX, clientY };
      }}
      onPointerMove={handlePointerMove}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
      onWheel={({ deltaY }) =>
        zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
      }
    >
      {camera &&
        markers.map(marker => (
          <MapMarker
            key={marker.id}
            camera={camera}
            marker={marker}
            size={size}
          />
        ))}
      <div className="map-zoom">
        <button aria-label="Zoom in" onClick={() => zoomBy(2)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => zoomBy(0.5)}>
          −
        </button>
      </div>
    </div>
  );
};
