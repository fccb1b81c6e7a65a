import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

// A region's deltas span this many pixels.
const REGION_SIZE = 400;
const TILE_SIZE = 240;
const MIN_SPAN = 0.0005;
const MAX_SPAN = 1;

const STREET_TILE = `url("data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <rect width="240" height="240" fill="#1C1C26"/>
    <rect x="132" y="62" width="56" height="56" rx="6" fill="#1B3028"/>
    <rect x="52" y="142" width="56" height="36" rx="16" fill="#14263A"/>
    <path d="M52 62h24v22H52zM84 62h24v22H84zM52 94h56v24H52zM132 142h24v36h-24zM164 142h24v36h-24zM52 8h56v30H52z
      M132 202h56v30h-56zM210 62h24v56h-24zM4 142h24v36H4z" fill="#242432"/>
    <path d="M0 130h240M0 190h240M120 0v240M200 0v240" stroke="#30303F" stroke-width="5"/>
    <path d="M0 50h240M40 0v240" stroke="#3A3A4C" stroke-width="10"/>
  </svg>`)}")`;

/** react-native-maps' MapView over a repeating drawn street pattern. Dragging pans it and the wheel zooms it. */
export function MapView({
  ref,
  initialRegion,
  scrollEnabled = true,
  onRegionChangeStart,
  onRegionChangeComplete,
  style,
  testID,
}) {
  const [region, setRegion] = useState(initialRegion);
  const drag = useRef(null);
  const degreesPerPixel = region.latitudeDelta / REGION_SIZE;

  function moveToRegion(nextRegion, details) {
    onRegionChangeStart?.(region, details);
    setRegion(nextRegion);
    onRegionChangeComplete?.(nextRegion, details);
  }

  useImperativeHandle(ref, () => ({
    animateToRegion: (nextRegion) => moveToRegion(nextRegion, { isGesture: false }),
  }));

  const gestureHandlers = {
    onWheel({ deltaY }) {
      const span = Math.min(MAX_SPAN, Math.max(MIN_SPAN, region.latitudeDelta * 2 ** (deltaY / 200)));
      moveToRegion({ ...region, latitudeDelta: span, longitudeDelta: span }, { isGesture: true });
    },
    onPointerDown({ currentTarget, pointerId, clientX, clientY }) {
      currentTarget.setPointerCapture(pointerId);
      drag.current = { startX: clientX, startY: clientY, startRegion: region };
    },
    onPointerMove({ clientX, clientY }) {
      if (!drag.current) return;
      const { startX, startY, startRegion, currentRegion } = drag.current;
      if (!currentRegion) onRegionChangeStart?.(startRegion, { isGesture: true });
      drag.current.currentRegion = {
        ...startRegion,
        latitude: startRegion.latitude + (clientY - startY) * degreesPerPixel,
        longitude: startRegion.longitude - (clientX - startX) * degreesPerPixel,
      };
      setRegion(drag.current.currentRegion);
    },
    onLostPointerCapture() {
      if (drag.current?.currentRegion)
        onRegionChangeComplete?.(drag.current.currentRegion, { isGesture: true });
      drag.current = null;
    },
  };

  const offsetX = (-region.longitude / degreesPerPixel) % TILE_SIZE;
  const offsetY = (region.latitude / degreesPerPixel) % TILE_SIZE;
  return (
    <View style={style}>
      <div
        data-testid={testID}
        data-center={`${region.latitude.toFixed(5)},${region.longitude.toFixed(5)}`}
        data-span={region.latitudeDelta}
        style={{
          flex: 1,
          background: `${STREET_TILE} ${offsetX}px ${offsetY}px`,
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
        {...(scrollEnabled && gestureHandlers)}
      />
    </View>
  );
}
