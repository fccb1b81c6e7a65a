import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { mapStyle } from '../styles/libraryThemes';
import { colors } from '../styles/tokens';

/** Android shows `initialRegion` at zoom 10 if the map is ready before its layout. A camera needs no layout. */
function convertToCamera({ latitude, longitude, longitudeDelta }) {
  return {
    center: { latitude, longitude },
    zoom: Math.round(Math.log2(360 / longitudeDelta)),
    heading: 0,
    pitch: 0,
  };
}

function GoogleMapView({ initialRegion, style, ...mapProps }) {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      customMapStyle={mapStyle}
      loadingBackgroundColor={colors.raised}
      // iOS takes the loading colour from the style.
      style={[{ backgroundColor: colors.raised }, style]}
      initialCamera={convertToCamera(initialRegion)}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      {...mapProps}
    />
  );
}

/** Returns `null` in a build without a Maps key, where mounting a map crashes the app. */
export function getMapView() {
  return Constants.expoConfig.extra.hasMapsKey[Platform.OS] ? GoogleMapView : null;
}
