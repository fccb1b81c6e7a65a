import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { mapStyle } from '../styles/libraryThemes';
import { colors } from '../styles/tokens';

function GoogleMapView(props) {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      customMapStyle={mapStyle}
      loadingBackgroundColor={colors.raised}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      {...props}
    />
  );
}

/** Returns `null` in a build without a Maps key, where mounting a map crashes the app. */
export function getMapView() {
  return Constants.expoConfig.extra.hasMapsKey[Platform.OS] ? GoogleMapView : null;
}
